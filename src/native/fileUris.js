// Pickers and views speak percent-encoded uris; the file system library only strips "file://".

export const toUri = path => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const toPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));
