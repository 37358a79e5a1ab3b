import Card from '../components/Card';
import RubyText from '../components/RubyText';
import Screen from '../components/Screen';
import {useApiQuery} from '../hooks/useApi';
import {useText} from '../hooks/useText';
import type {RouteProps} from '../navigation/routes';

const Section = ({heading, text}: {heading: string; text: string}) => (
  <Card title={heading}>
    <RubyText size={15} color="textSecondary" isProse>
      {text}
    </RubyText>
  </Card>
);

/** Only the server knows whether its operator has chosen another voice, such as VOICEVOX. */
const ServerVoiceCredit = () => {
  const t = useText('legal');
  const voiceCredit = useApiQuery('getCredits', {}).data?.voiceCredit;
  return voiceCredit ? (
    <Section heading={t('licenses.serverVoice')} text={voiceCredit} />
  ) : null;
};

const LegalScreen = ({route}: RouteProps<'Legal'>) => {
  const t = useText('legal');
  const {documentName} = route.params;
  const sections = t(`${documentName}.sections`, {returnObjects: true});
  return (
    <Screen tone="parent" title={t(`${documentName}.title`)}>
      {documentName === 'licenses' && <ServerVoiceCredit />}
      {Object.entries(sections).map(([heading, text]) => (
        <Section key={heading} heading={heading} text={text} />
      ))}
    </Screen>
  );
};

export default LegalScreen;
