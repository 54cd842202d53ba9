/** The share sheet becomes a download. */
export const sharing = {
  sendCopy: async ({ uri, name }) => {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
    return { status: 'sent' };
  },
};
