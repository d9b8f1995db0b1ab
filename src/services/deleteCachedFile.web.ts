export const deleteCachedFile = (uri: string) => URL.revokeObjectURL(uri);
