const PAGE_SIZE = 50;

export const createResponse = (data, status = 200) => ({ status, data });

export const createEmptyResponse = () => createResponse("", 204);

export const createErrorResponse = (status, code, message = code) =>
  createResponse({ code, message }, status);

export const createRecordResponse = (records, id) => {
  const record = records.find((candidate) => candidate.id === id);
  return record ? createResponse(record) : createErrorResponse(404, "not_found");
};

export const createPageResponse = (records, cursor) => {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return createResponse({
    items: records.slice(startIndex, endIndex),
    nextCursor: endIndex < records.length ? String(endIndex) : null,
  });
};
