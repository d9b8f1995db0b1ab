import { MESSAGE_MAX_PHOTOS } from '@hemstund/contract';
import { useMutation } from '@tanstack/react-query';
import { choosePhotos } from '../services/photos';

interface PhotoField {
  value?: string[];
  onChange: (photos: string[]) => void;
}

/** Adds photos to a form's field, and takes them out again. */
export function useAttachments({ value: photos = [], onChange }: PhotoField) {
  const picker = useMutation({
    mutationFn: () => choosePhotos(MESSAGE_MAX_PHOTOS - photos.length),
    onSuccess: (chosen) => onChange([...photos, ...chosen.photos]),
  });

  return {
    photos,
    busy: picker.isPending,
    leftOut: picker.isError ? 'unreadable' : picker.data?.leftOut,
    add: () => picker.mutate(),
    remove(index: number) {
      if (!picker.isPending) picker.reset();
      onChange(photos.filter((_, each) => each !== index));
    },
    clearNotice: picker.reset,
  };
}
