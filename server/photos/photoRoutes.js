import {idSchema} from '@pawtally/records';
import {ApiError} from '../http/errors.js';
import {createObjectSchema} from '../http/validation.js';

const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

const schema = {params: createObjectSchema({id: idSchema})};

const isJpeg = body =>
  Buffer.isBuffer(body) &&
  body.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);

export const addPhotoRoutes = async (app, {photos}) => {
  app.addContentTypeParser(
    'image/jpeg',
    {parseAs: 'buffer'},
    async (request, body) => body,
  );

  app.put(
    '/photos/:id',
    {schema, bodyLimit: MAX_PHOTO_BYTES},
    async ({caller, params, body}, reply) => {
      if (!isJpeg(body)) {
        throw new ApiError(
          'UNSUPPORTED_MEDIA_TYPE',
          'body must be a JPEG file, sent as image/jpeg',
        );
      }
      await photos.savePhoto(caller, params.id, body);
      return reply.code(204).send();
    },
  );

  app.get('/photos/:id', {schema}, async ({caller, params}, reply) => {
    const jpeg = await photos.getPhoto(caller.userId, params.id);
    return reply.type('image/jpeg').send(jpeg);
  });

  app.delete('/photos/:id', {schema}, async ({caller, params}, reply) => {
    await photos.deletePhoto(caller.userId, params.id);
    return reply.code(204).send();
  });
};
