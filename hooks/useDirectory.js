import { useQuery } from "@tanstack/react-query";

import { listClubs, listFaqs, listStaffContacts } from "@/services/api/directory";
import { createPublicKey } from "@/services/queryClient";

export const CLUBS_QUERY = { queryKey: createPublicKey("clubs"), queryFn: listClubs };
export const STAFF_QUERY = { queryKey: createPublicKey("staff"), queryFn: listStaffContacts };
export const FAQS_QUERY = { queryKey: createPublicKey("faqs"), queryFn: listFaqs };

export const useClubs = () => useQuery(CLUBS_QUERY);

export const useStaffContacts = () => useQuery(STAFF_QUERY);

export const useFaqs = () => useQuery(FAQS_QUERY);
