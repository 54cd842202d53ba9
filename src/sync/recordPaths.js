/** Where record files lie in the app's private folder. iOS shows a file only if it has an extension. */
import { extensionOf } from '../../rules/recordFiles';

/** What a patient has opened, kept until they sign out. */
export const KEPT_FOLDER = 'records';

/** What is wanted only while it is on screen. */
export const PASSING_FOLDER = 'viewing';

export const keptFolderOf = recordId => `${KEPT_FOLDER}/${recordId}`;

export const uploadFolderOf = userId => `uploads/${userId}`;

export const pathIn = (folder, name, mime) => `${folder}/${name}.${extensionOf(mime)}`;
