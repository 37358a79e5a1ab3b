import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../components/Button';
import ChildSwitcher from '../components/family/ChildSwitcher';
import GradeOfferCard from '../components/family/GradeOfferCard';
import LinkCard from '../components/family/LinkCard';
import ReviewCards from '../components/family/ReviewCards';
import Header from '../components/Header';
import EmptyHistory from '../components/history/EmptyHistory';
import HistoryRow from '../components/history/HistoryRow';
import Icon from '../components/Icon';
import IconButton from '../components/IconButton';
import {layout} from '../components/layout';
import QuotaCard from '../components/QuotaCard';
import RubyText from '../components/RubyText';
import {escapeMarkup} from '../components/text/plainText';
import Touchable from '../components/Touchable';
import {radii, shadows, spacing} from '../config/theme';
import {useHistory, useOpenExplanation} from '../hooks/useHistory';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import type {RouteProps} from '../navigation/routes';
import {getDayPeriod} from '../utils/dates';
import {useAccount} from './Contexts/AccountContext';

const RECENT_COUNT = 5;
/** How far the quota card reaches into the header, in px. */
const HEADER_OVERLAP = 36;

const HomeScreen = ({navigation}: RouteProps<'Home'>) => {
  const styles = useStyles();
  const t = useText('home');
  const insets = useSafeAreaInsets();
  const {activeProfile, profiles} = useAccount();
  const history = useHistory({limit: RECENT_COUNT});
  const openExplanation = useOpenExplanation();

  return (
    <View style={styles.screen}>
      <ScrollView
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.xl}}>
        <Header
          isRoot
          title={t(`greeting.${getDayPeriod(new Date())}`, {
            nickname: escapeMarkup(activeProfile.nickname),
          })}
          headerStyle={styles.header}
          headerAction={
            <>
              {profiles.length > 1 && <ChildSwitcher />}
              <IconButton
                variant="header"
                icon="cog"
                label={t('settings')}
                onPress={() => navigation.navigate('Settings')}
              />
            </>
          }
        />
        <View style={[layout.column, styles.content]}>
          <QuotaCard />
          <Touchable
            label={t('takePhoto')}
            onPress={() => navigation.navigate('Camera')}
            style={styles.cameraButton}>
            <Icon name="camera" size={62} color="onStrong" />
            <RubyText size={26} color="onStrong" isBold isCentered>
              {t('takePhoto')}
            </RubyText>
          </Touchable>
          <GradeOfferCard key={activeProfile.id} />
          <ReviewCards />
          <View style={[layout.row, styles.listHeading]}>
            <RubyText role="heading" size={17} isBold style={layout.fill}>
              {t('recent')}
            </RubyText>
            <Button
              variant="link"
              label={t('showAll')}
              onPress={() => navigation.navigate('History')}
            />
          </View>
          {history.summaries.slice(0, RECENT_COUNT).map(summary => (
            <HistoryRow
              key={summary.id}
              isCompact
              summary={summary}
              onPress={() => openExplanation(summary)}
            />
          ))}
          {history.summaries.length === 0 && <EmptyHistory history={history} />}
          <LinkCard
            tone="parent"
            icon="chart-box"
            title={t('progress')}
            detail={t('progressDetail')}
            onPress={() =>
              navigation.navigate('ParentGate', {
                destination: {name: 'Progress'},
              })
            }
          />
        </View>
      </ScrollView>
      <View style={[styles.statusBarBackground, {height: insets.top}]} />
    </View>
  );
};

export default HomeScreen;

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  statusBarBackground: {
    position: 'absolute',
    width: '100%',
    backgroundColor: colors.header,
  },
  header: {paddingBottom: HEADER_OVERLAP + spacing.md},
  content: {gap: spacing.md, marginTop: -HEADER_OVERLAP},
  cameraButton: {
    minHeight: 170,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.form,
    backgroundColor: colors.primaryStrong,
    boxShadow: shadows.primary,
  },
  listHeading: {marginBottom: -spacing.sm},
}));
