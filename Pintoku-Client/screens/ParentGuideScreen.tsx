import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ApiBody} from '../api/ApiClient';
import Button from '../components/Button';
import Card from '../components/Card';
import SubmitButton from '../components/form/SubmitButton';
import IconBadge from '../components/IconBadge';
import InfoBox from '../components/InfoBox';
import {layout} from '../components/layout';
import QueryScreen from '../components/QueryScreen';
import RubyText, {type RubyTextProps} from '../components/RubyText';
import Screen from '../components/Screen';
import {radii, spacing} from '../config/theme';
import {useExplanation} from '../hooks/useExplanation';
import {useIsOnline} from '../hooks/useIsOnline';
import {usePrintWorksheet} from '../hooks/usePrintWorksheet';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import type {RouteProps} from '../navigation/routes';

const SECTION_BADGES = {
  method: {icon: 'school', background: 'parentTint', color: 'parentText'},
  commonMistake: {
    icon: 'alert',
    background: 'pastelYellow',
    color: 'accentStrong',
  },
  questions: {
    icon: 'chat-question',
    background: 'pastelGreen',
    color: 'secondaryStrong',
  },
} as const;

interface SectionProps {
  name: keyof typeof SECTION_BADGES;
  children: ReactNode;
}

const Section = ({name, children}: SectionProps) => (
  <Card>
    <View style={layout.row}>
      <IconBadge size={36} {...SECTION_BADGES[name]} />
      <RubyText role="heading" size="label" isBold>
        {useText('parentGuide')(name)}
      </RubyText>
    </View>
    {children}
  </Card>
);

/** Fills each line, unless it has a formula to typeset. */
const Paragraph = (props: RubyTextProps) => (
  <RubyText isProse={!props.children.includes('$')} {...props} />
);

const PrintButton = (worksheet: ApiBody<'createWorksheet'>) => {
  const t = useText('parentGuide');
  const isOnline = useIsOnline();
  const printing = usePrintWorksheet(worksheet);
  return (
    <SubmitButton
      error={printing.error}
      variant="neutral"
      icon="printer"
      label={t('printWorksheet')}
      isDisabled={!isOnline}
      isLoading={printing.isPending}
      onPress={printing.mutate}
    />
  );
};

/** It holds no answer, so it needs no parent gate and works offline. */
const ParentGuideScreen = ({navigation, route}: RouteProps<'ParentGuide'>) => {
  const styles = useStyles();
  const t = useText('parentGuide');
  const isOnline = useIsOnline();
  const query = useExplanation(route.params.explanationId);
  if (!query.data?.parentGuide) {
    return <QueryScreen tone="parent" title={t('title')} query={query} />;
  }

  const {topic, problemText, parentGuide, profileId, unitId} = query.data;
  const footer = (
    <>
      {!isOnline && (
        <RubyText size="caption" color="textMuted" isCentered>
          {t('offline')}
        </RubyText>
      )}
      <Button
        variant="parent"
        icon="lock"
        label={t('openAnswerPage')}
        isDisabled={!isOnline}
        onPress={() =>
          navigation.navigate('ParentGate', {
            destination: {name: 'AnswerPage', params: route.params},
          })
        }
      />
    </>
  );

  return (
    <Screen tone="parent" title={t('title')} footer={footer}>
      <InfoBox style={styles.problem}>
        <RubyText size="caption" color="parentText" isBold>
          {topic}
        </RubyText>
        <RubyText>{problemText}</RubyText>
      </InfoBox>
      <Section name="method">
        <Paragraph>{parentGuide.method}</Paragraph>
      </Section>
      <Section name="commonMistake">
        <Paragraph>{parentGuide.commonMistake}</Paragraph>
      </Section>
      <Section name="questions">
        {parentGuide.questions.map(question => (
          <View key={question} style={styles.question}>
            <Paragraph isBold>{question}</Paragraph>
          </View>
        ))}
      </Section>
      {unitId !== null && <PrintButton profileId={profileId} unitId={unitId} />}
    </Screen>
  );
};

export default ParentGuideScreen;

const useStyles = createStyles(colors => ({
  problem: {
    gap: 2,
    borderColor: colors.parent,
    backgroundColor: colors.parentTint,
  },
  question: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.pastelGreen,
  },
}));
