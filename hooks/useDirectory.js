import { useQuery } from "@tanstack/react-query";

import { listClubs, listFaqs, listStaffContacts } from "@/services/api/directory";
import { createPublicKey } from "@/services/queryClient";

import { selectListRecord } from "./selectListRecord";

export const CLUBS_QUERY = { queryKey: createPublicKey("clubs"), queryFn: listClubs };
export const STAFF_QUERY = { queryKey: createPublicKey("staff"), queryFn: listStaffContacts };
export const FAQS_QUERY = { queryKey: createPublicKey("faqs"), queryFn: listFaqs };

export const useClubs = () => useQuery(CLUBS_QUERY);

export const useClub = (id) =>
  selectListRecord(useQuery({ ...CLUBS_QUERY, refetchOnMount: "always" }), id);

export const useStaffContacts = () => useQuery(STAFF_QUERY);

export const useFaqs = () => useQuery(FAQS_QUERY);
