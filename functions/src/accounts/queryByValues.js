const MAX_IN_FILTER_VALUE_COUNT = 30;

/** Resolves to the snapshots of `query` whose `field` is one of `values`, however many those are. */
export async function queryByValues(query, field, values, transaction) {
  const requests = [];
  for (let start = 0; start < values.length; start += MAX_IN_FILTER_VALUE_COUNT) {
    const part = query.where(field, 'in', values.slice(start, start + MAX_IN_FILTER_VALUE_COUNT));
    requests.push(transaction ? transaction.get(part) : part.get());
  }
  return (await Promise.all(requests)).flatMap(result => result.docs);
}
