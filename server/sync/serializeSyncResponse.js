/** Splices the stored JSON into the response, so that no record is parsed. */
export const serializeSyncResponse = ({
  cursor,
  latestCursor,
  rejectedRecords,
  jsonByType = {},
  conflicts = [],
}) => {
  const joinRecords = type =>
    conflicts
      .filter(conflict => conflict.type === type)
      .map(conflict => conflict.json)
      .concat(jsonByType[type] ?? [])
      .join(',');

  return (
    `{"cursor":${cursor},` +
    `"latestCursor":${latestCursor},` +
    `"hasMore":${cursor < latestCursor},` +
    `"changes":{"cats":[${joinRecords('cat')}],` +
    `"visits":[${joinRecords('visit')}],` +
    `"weights":[${joinRecords('weight')}]},` +
    `"rejectedRecords":${JSON.stringify(rejectedRecords)}}`
  );
};
