import {ApiError} from './errors.js';

const refuseBody = (request, body, done) =>
  done(
    new ApiError(
      'UNSUPPORTED_MEDIA_TYPE',
      `This route does not accept Content-Type "${
        request.headers['content-type'] ?? ''
      }"`,
    ),
  );

// HTTP clients send a default Content-Type even when there is no body.
const allowEmptyBody = parseBody => (request, body, done) =>
  body.length === 0 ? done(null) : parseBody(request, body, done);

export const addBodyParsers = app => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    allowEmptyBody(app.getDefaultJsonParser('remove', 'remove')),
  );
  app.addContentTypeParser(
    '*',
    {parseAs: 'buffer'},
    allowEmptyBody(refuseBody),
  );
};
