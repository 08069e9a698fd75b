import { useState } from "react";
import { RefreshControl } from "react-native";

import { useColors } from "@/hooks/useColors";
import { queryClient } from "@/services/queryClient";

/** The `refetch` of a screen whose sections have queries of their own. */
export const refetchActiveQueries = () => queryClient.refetchQueries({ type: "active" });

/** Returns a RefreshControl that spins for a pull, and not for a background refetch. */
export const useRefreshControl = (query) => {
  const colors = useColors();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handlePull = async () => {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handlePull}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
