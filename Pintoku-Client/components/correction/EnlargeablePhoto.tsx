import type {ExplanationSummary} from '@pintoku/common';
import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {sizes} from '../../config/theme';
import {useText} from '../../hooks/useText';
import Dialog from '../Dialog';
import ProblemPhoto from '../ProblemPhoto';
import Touchable from '../Touchable';

/** What the header, the keypad and a usable text field need, in pixels. */
const HEIGHT_WITHOUT_PHOTO = 450;

/** The photo in the height that the editor leaves; a tap shows it large. */
const EnlargeablePhoto = ({explanation}: {explanation: ExplanationSummary}) => {
  const tCommon = useText('common');
  const tPlayer = useText('player');
  const {height} = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        label={tPlayer('showPhoto')}
        onPress={() => setIsEnlarged(true)}>
        <ProblemPhoto
          explanation={explanation}
          maxHeight={Math.max(
            sizes.touchTarget,
            (height - HEIGHT_WITHOUT_PHOTO) / 2,
          )}
        />
      </Touchable>
      {isEnlarged && (
        <Dialog
          title={tCommon('sentPhoto')}
          closeLabel={tCommon('close')}
          onClose={() => setIsEnlarged(false)}>
          <ProblemPhoto explanation={explanation} maxHeight={height / 2} />
        </Dialog>
      )}
    </>
  );
};

export default EnlargeablePhoto;
