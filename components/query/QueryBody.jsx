import ScrollBody from "@/components/ui/ScrollBody";

import LastUpdated from "./LastUpdated";
import QueryBanners from "./QueryBanners";
import QueryFallback from "./QueryFallback";
import { useRefreshControl } from "./useRefreshControl";

/** Returns the query's data, or undefined if the server has since removed the record. */
export const getAvailableData = (query) =>
  query.error?.code === "not_found" ? undefined : query.data;

/** QueryList's counterpart for content that is not a list. `children` and `renderHero` take the data. */
const QueryBody = ({ query, renderHero, skeletonShape, showsLastUpdated = true, children }) => {
  const data = getAvailableData(query);
  return (
    <ScrollBody refreshControl={useRefreshControl(query)}>
      {data === undefined ? (
        <QueryFallback query={query} skeletonShape={skeletonShape} />
      ) : (
        <>
          {renderHero?.(data)}
          <QueryBanners query={query} />
          {children(data)}
          {showsLastUpdated && <LastUpdated query={query} />}
        </>
      )}
    </ScrollBody>
  );
};

export default QueryBody;
