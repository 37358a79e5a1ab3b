import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../config/theme';
import {useText} from '../hooks/useText';
import Button from './Button';

const LegalLinks = () => {
  const t = useText('legal');
  const navigation = useNavigation();
  return (
    <View style={styles.links}>
      {(['terms', 'privacy'] as const).map(documentName => (
        <Button
          key={documentName}
          variant="parentLink"
          label={t(`${documentName}.title`)}
          onPress={() => navigation.navigate('Legal', {documentName})}
        />
      ))}
    </View>
  );
};

export default LegalLinks;

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
});
