import type { Attachment } from '@holdall/domain';

export function AttachmentGallery(props: { attachments: Attachment[] }): null {
  void props;
  return null;
}
