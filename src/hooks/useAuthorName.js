import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectHousehold, selectUserId} from '../store/account/accountSlice';
import {selectIsEntryShared} from '../store/sync/selectIsEntryShared';

/** Who logged a shared `entry`, or null for a private or authorless one. */
export const useAuthorName = entry => {
  const {authorId} = entry;
  const {t} = useTranslation();
  return useSelector(state => {
    if (!authorId || !selectIsEntryShared(state, entry)) {
      return null;
    }
    if (authorId === selectUserId(state)) {
      return t('entry.you');
    }
    const {members} = selectHousehold(state);
    const author = members.find(member => member.userId === authorId);
    return author?.email ?? t('entry.formerMember');
  });
};
