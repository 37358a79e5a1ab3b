import {View} from 'react-native';
import {useUpdateAccount} from '../../hooks/useAccountQuery';
import {useApiMutation} from '../../hooks/useApi';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useText} from '../../hooks/useText';
import {useAccount} from '../../screens/Contexts/AccountContext';
import {upsertProfile} from '../../utils/upsertProfile';
import Button from '../Button';
import Card from '../Card';
import ErrorNotice from '../ErrorNotice';
import IconBadge from '../IconBadge';
import {layout} from '../layout';
import RubyText from '../RubyText';

/** From 1 April, asks the active child to move up a grade. The answer needs a connection. */
const GradeOfferCard = () => {
  const t = useText('home');
  const tCommon = useText('common');
  const {id, grade, offeredGrade} = useAccount().activeProfile;
  const isOnline = useIsOnline();
  const updateAccount = useUpdateAccount();
  const answer = useApiMutation('answerGradeOffer', {
    onSuccess: ({profile}) =>
      updateAccount(state => upsertProfile(state, profile)),
  });
  if (!offeredGrade || !isOnline) {
    return null;
  }
  const offer = {grade: tCommon(`grades.${offeredGrade}`)};
  return (
    <Card>
      <View style={layout.row}>
        <IconBadge icon="flower" size={52} background="info" color="primary" />
        <View style={layout.fill}>
          <RubyText role="heading" size="label" isBold>
            {t('gradeOffer.title', offer)}
          </RubyText>
          <RubyText size="caption" color="textSecondary">
            {t('gradeOffer.message')}
          </RubyText>
        </View>
      </View>
      <ErrorNotice error={answer.error} />
      <View style={layout.buttonRow}>
        <Button
          variant="neutral"
          icon="close"
          label={t('gradeOffer.decline', {grade: tCommon(`grades.${grade}`)})}
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({id, body: {isAccepted: false}})}
          style={layout.rowButton}
        />
        <Button
          variant="secondary"
          icon="arrow-up-bold"
          label={t('gradeOffer.accept', offer)}
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({id, body: {isAccepted: true}})}
          style={layout.rowButton}
        />
      </View>
    </Card>
  );
};

export default GradeOfferCard;
