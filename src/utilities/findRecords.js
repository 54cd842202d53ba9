export const isRecordOf = (record, { memberId, type }) =>
  (!memberId || record.memberId === memberId) && (!type || record.type === type);

const searchable = text => text.toLowerCase().replace(/[.,'’()/‐-―-]/g, '');

/** The records that pass a filter and whose titles hold every word of `search`, in any order. */
export const findRecords = (records, { search = '', ...filter }) => {
  const words = searchable(search).split(/\s+/).filter(Boolean);
  return records.filter(
    record =>
      isRecordOf(record, filter) && words.every(word => searchable(record.title).includes(word))
  );
};
