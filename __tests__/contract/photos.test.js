import {randomUUID} from 'node:crypto';
import {JPEG_URI_PREFIX, SAMPLE_JPEG_BASE64} from '../../dev/fakes/fakeFiles';
import {describeBackends, expectRefusal} from './support/describeBackends';

const uploadPhoto = async ({client}) => {
  const photoId = randomUUID();
  await client.uploadPhoto(photoId, JPEG_URI_PREFIX + SAMPLE_JPEG_BASE64);
  return photoId;
};

describeBackends(
  ({signIn, createSubscriber, createOwner, createMember, setPurchase}) => {
    test('an upload needs the paid tier', async () => {
      await expectRefusal(
        uploadPhoto(await signIn()),
        'SUBSCRIPTION_REQUIRED',
        402,
      );
    });

    test('a photo downloads unchanged after a lapse', async () => {
      const user = await createSubscriber();
      const photoId = await uploadPhoto(user);

      await setPurchase(user, {isActive: false});

      expect(await user.client.downloadPhoto(photoId)).toBe(SAMPLE_JPEG_BASE64);
    });

    test("a member's photo is hidden from the owner", async () => {
      const owner = await createOwner();
      const photoId = await uploadPhoto(await createMember(owner));

      await expectRefusal(
        owner.client.downloadPhoto(photoId),
        'PHOTO_NOT_FOUND',
        404,
      );
    });

    test('deleting a photo is repeatable', async () => {
      const user = await createSubscriber();
      const photoId = await uploadPhoto(user);

      await user.client.deletePhoto(photoId);
      await user.client.deletePhoto(photoId);

      await expectRefusal(
        user.client.downloadPhoto(photoId),
        'PHOTO_NOT_FOUND',
        404,
      );
    });
  },
);
