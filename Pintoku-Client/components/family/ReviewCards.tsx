import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useText} from '../../hooks/useText';
import {useAccount} from '../../screens/Contexts/AccountContext';
import {useSession} from '../../screens/Contexts/SessionContext';
import LinkCard from './LinkCard';

/** Home's cards for the reviews that are due and for the unit to go back to. */
const ReviewCards = () => {
  const t = useText('review');
  const navigation = useNavigation();
  const {api} = useSession();
  const {id} = useAccount().activeProfile;
  // Subscribing again refetches, so the cards are current on every return to Home.
  const {data: {reviews = [], prerequisiteUnits = []} = {}} = useQuery({
    queryKey: ['listReviews', id],
    queryFn: () => api.request('listReviews', {id}),
    subscribed: useIsFocused(),
  });
  const unit = prerequisiteUnits.at(0);
  return (
    <>
      {reviews.length > 0 && (
        <LinkCard
          tone="accent"
          icon="calendar-check"
          title={t('card')}
          detail={reviews[0].topic}
          badge={t('problemCount', {problemCount: reviews.length})}
          onPress={() => navigation.navigate('Review')}
        />
      )}
      {unit && (
        <LinkCard
          tone="secondary"
          icon="stairs-up"
          title={t('prerequisite')}
          detail={unit.topic}
          onPress={() => navigation.navigate('Unit', {unit})}
        />
      )}
    </>
  );
};

export default ReviewCards;
