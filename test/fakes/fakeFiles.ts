import {
  AttachmentMissingError,
  type Files,
  type FileSource,
  type FormRequest,
  type MediaVariant,
  type UploadRequest,
  type UploadResponse,
} from '@src/adapters/files';

const FILE_BYTE_COUNT = 1_000_000;

/** Keeps attachments in memory. A file's source URI stands for its content. */
export class FakeFiles implements Files {
  readonly attachments = new Map<string, Partial<Record<MediaVariant, string>>>();
  readonly uploadedMediaIds: string[] = [];
  readonly sentForms: FormRequest[] = [];
  /** The answer to `uploadFile`. */
  formResponse: UploadResponse = { status: 200, body: '{}' };
  readonly textByUri = new Map<string, string>();

  /** Replace it to refuse, delay or fail uploads. */
  handleUpload = async (_mediaId: string, _request: UploadRequest): Promise<UploadResponse> => ({
    status: 200,
    body: '{}',
  });

  async saveAttachment(mediaId: string, variant: MediaVariant, sourceUri: string) {
    this.attachments.set(mediaId, { ...this.attachments.get(mediaId), [variant]: sourceUri });
    return { byteCount: FILE_BYTE_COUNT, checksum: sourceUri };
  }

  async findAttachmentUri(mediaId: string, variant: MediaVariant) {
    return this.attachments.get(mediaId)?.[variant] ?? null;
  }

  async uploadAttachment(mediaId: string, request: UploadRequest) {
    if (!this.attachments.has(mediaId)) throw new AttachmentMissingError(mediaId);
    const response = await this.handleUpload(mediaId, request);
    if (response.status < 300) this.uploadedMediaIds.push(mediaId);
    return response;
  }

  async uploadFile(_uri: string, request: FormRequest) {
    this.sentForms.push(request);
    return this.formResponse;
  }

  async deleteAttachment(mediaId: string) {
    this.attachments.delete(mediaId);
  }

  async downloadFile(_source: FileSource, fileName: string) {
    return `file:///cache/${fileName}`;
  }

  async writeTextFile(fileName: string, text: string) {
    const uri = `file:///cache/${fileName}`;
    this.textByUri.set(uri, text);
    return uri;
  }

  async getPlaybackSource(source: FileSource) {
    return source;
  }

  async deleteAllFiles() {
    this.attachments.clear();
    this.textByUri.clear();
  }
}
