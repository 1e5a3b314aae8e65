import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {theme} from '../../styles/theme';
import {ErrorText} from '../common/ErrorText';
import {TextField} from '../common/TextField';
import {PhotoButtons} from '../photos/PhotoButtons';
import {PhotoAvatar} from './CatAvatar';

/** The fields of a `form` from useCatForm. Text comes first, above the keyboard. */
export const CatFields = ({form}) => {
  const {t} = useTranslation();
  const birthYearRef = useRef(null);
  const {values, changeValues, errorMessages, photoUri} = form;
  const removePhoto = () => changeValues({photoId: null, pickedUri: null});

  return (
    <>
      <TextField
        label={t('cats.name')}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        value={values.nameText}
        onChangeText={nameText => changeValues({nameText})}
        onSubmitEditing={() => birthYearRef.current.focus()}
        errorMessage={errorMessages.name}
      />
      <TextField
        ref={birthYearRef}
        label={t('cats.birthYear')}
        placeholder={t('cats.optional')}
        inputMode="numeric"
        value={values.birthYearText}
        onChangeText={birthYearText => changeValues({birthYearText})}
        errorMessage={errorMessages.birthYear}
      />
      <View style={styles.photo}>
        <PhotoAvatar uri={photoUri} size={88} />
        <PhotoButtons
          onPick={pickedUri => changeValues({pickedUri})}
          onRemove={photoUri && removePhoto}
        />
        <ErrorText message={errorMessages.photo} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  photo: {alignItems: 'center', marginTop: theme.spacing.small},
});
