import {useSelector} from 'react-redux';
import {useServices} from '../contexts/ServicesContext';
import {selectPhoto} from '../store/photos/photosSlice';

/** The URI of the photo, or null if there is none on this phone. */
export const usePhotoUri = photoId => {
  const {fileSystem} = useServices();
  const localPath = useSelector(
    state => selectPhoto(state, photoId)?.localPath,
  );
  return localPath ? fileSystem.getPhotoUri(localPath) : null;
};
