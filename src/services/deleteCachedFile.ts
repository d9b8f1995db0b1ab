import { File } from 'expo-file-system';

/** Choosing and converting a photo each leave a copy in the app's cache, which signing out would not wipe. */
export const deleteCachedFile = (uri: string) => new File(uri).delete();
