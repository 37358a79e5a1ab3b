import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useKeyedState} from '../../hooks/useKeyedState';
import {useNarration} from '../../hooks/useNarration';
import {useText} from '../../hooks/useText';
import type {
  LocalExplanation,
  LocalSlide,
} from '../../storage/ExplanationStore';
import Button from '../Button';
import IconButton from '../IconButton';
import MathKeypad from '../keypad/MathKeypad';
import {layout} from '../layout';
import ProblemPhoto from '../ProblemPhoto';
import type {SlideContent} from '../slide/content';
import {documentLayout} from '../slide/documentLayout';
import DocumentView from '../slide/DocumentView';
import type {Step} from '../StepBar';
import StepScreen from '../StepScreen';
import PlayerControls from './PlayerControls';
import PlayerMenu, {type MenuPage} from './PlayerMenu';
import {useBlank} from './useBlank';
import {useSlideNavigation} from './useSlideNavigation';

const PHOTO_HEIGHT_RATIO = 0.22;

const Player = ({explanation}: {explanation: LocalExplanation}) => {
  const t = useText('player');
  const tGenerating = useText('generating');
  const navigation = useNavigation();
  const {height} = useWindowDimensions();
  const {id: explanationId, slides, isExample} = explanation;
  const [isDocumentReady, setIsDocumentReady] = useState(false);
  const [menuPage, setMenuPage] = useState<MenuPage>();
  const slideNavigation = useSlideNavigation(explanation, isDocumentReady);
  const {slideIndex, viewedIndex, canShowSlide, showSlide, swipeGesture} =
    slideNavigation;
  const slide = slides[slideIndex];
  const narration = useNarration(slide, isDocumentReady);
  const blank = useBlank(slide);
  const [isProblemExpanded, setIsProblemExpanded] = useKeyedState(
    `${slide.id} ${!blank.visibleKeypad}`,
    () => false,
  );

  const getBadge = ({stepType, index}: LocalSlide) => {
    const siblings = slides.filter(other => other.stepType === stepType);
    const name = t(`steps.${stepType}`);
    return siblings.length > 1
      ? `${name} ${index - siblings[0].index + 1}`
      : name;
  };
  const steps = slides.map((step, index): Step => {
    const isLocked = !canShowSlide(index);
    const answerIcon = isLocked ? 'lock' : 'lock-open-variant';
    return {
      label: isLocked
        ? t('lockedStep', {step: getBadge(step)})
        : getBadge(step),
      color: index <= viewedIndex ? 'accent' : 'border',
      icon: step.stepType === 'answer' ? answerIcon : undefined,
      isDisabled: isLocked,
    };
  });

  const collapsedToggle = isExample
    ? ({icon: 'expand', label: t('expandProblem')} as const)
    : ({icon: 'photo', label: t('showPhoto')} as const);
  const content: SlideContent = {
    view: 'slide',
    problem: {
      label: isExample
        ? t('exampleLabel')
        : isProblemExpanded
          ? tGenerating('problemAsRead')
          : undefined,
      text: explanation.problemText,
      isExpanded: isProblemExpanded,
      toggle: {
        ...(isProblemExpanded
          ? {icon: 'collapse', label: t('collapseProblem')}
          : collapsedToggle),
        onPress: () => setIsProblemExpanded(!isProblemExpanded),
      },
      correction: isExample
        ? undefined
        : {
            icon: 'edit',
            label: tGenerating('correct'),
            onPress: () =>
              navigation.navigate('Correction', {explanationId, mode: 'edit'}),
          },
    },
    slide,
    badge: getBadge(slide),
    notices: [
      ...(explanation.isWrittenByAi ? [t('writtenByAi')] : []),
      ...(narration.hasAudio ? [] : [t('textOnly')]),
    ],
    captions: blank.visibleKeypad
      ? undefined
      : {
          label: t('captions'),
          sentences: slide.narrationSegments.map(segment => segment.textRuby),
          position: narration.position,
          onSelect: narration.isAudible ? narration.playSentence : undefined,
        },
    action:
      slide.stepType === 'answer' && explanation.otherParts.length > 0
        ? {
            icon: 'next',
            label: t('otherParts.open'),
            onPress: () => setMenuPage('otherParts'),
          }
        : blank.openAction,
    answerArea: blank.answerArea,
  };

  return (
    <StepScreen
      title={explanation.topic}
      headerAction={
        <IconButton
          variant="header"
          icon="dots-vertical"
          label={t('menu.title')}
          onPress={() => setMenuPage('menu')}
        />
      }
      stepBar={{steps, currentIndex: slideIndex, onSelect: showSlide}}>
      {isProblemExpanded && !isExample && !blank.visibleKeypad && (
        <View style={documentLayout.above}>
          <ProblemPhoto
            explanation={explanation}
            maxHeight={height * PHOTO_HEIGHT_RATIO}
          />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={layout.fill}>
          <DocumentView
            label={t('slide')}
            content={content}
            onReady={() => setIsDocumentReady(true)}
          />
        </View>
      </GestureDetector>
      <View style={documentLayout.below}>
        {blank.visibleKeypad ? (
          <>
            <MathKeypad keypad={blank.visibleKeypad} onEdit={blank.applyEdit} />
            <View style={layout.row}>
              <IconButton
                icon="chevron-down"
                label={t('closeKeypad')}
                onPress={blank.closeKeypad}
              />
              <Button {...blank.submitButton} style={layout.fill} />
            </View>
          </>
        ) : (
          <PlayerControls
            explanationId={explanationId}
            slideNavigation={slideNavigation}
            narration={narration}
            isAwaitingAnswer={blank.isAwaitingAnswer}
          />
        )}
      </View>
      {narration.sound}
      {menuPage && (
        <PlayerMenu
          explanation={explanation}
          narration={narration}
          page={menuPage}
          onChangePage={setMenuPage}
          onClose={() => setMenuPage(undefined)}
        />
      )}
    </StepScreen>
  );
};

export default Player;
