import type {ExplanationSummary} from '@pintoku/common';
import {Image} from 'expo-image';
import {useState} from 'react';
import {radii} from '../config/theme';
import {useMediaUri} from '../hooks/useMediaUri';
import {useText} from '../hooks/useText';
import {createStyles} from '../hooks/useTheme';
import {getPlainText} from './text/plainText';

interface ProblemPhotoProps {
  explanation: Pick<ExplanationSummary, 'id' | 'imageUrl'>;
  maxHeight?: number;
}

/** The crop that the child sent, as wide as `maxHeight` allows. */
const ProblemPhoto = ({explanation, maxHeight = 170}: ProblemPhotoProps) => {
  const styles = useStyles();
  const t = useText('common');
  const [aspectRatio, setAspectRatio] = useState(3);
  const uri = useMediaUri({
    explanationId: explanation.id,
    path: explanation.imageUrl,
    type: 'image',
  });
  return (
    uri !== null && (
      <Image
        source={{uri}}
        accessible
        accessibilityLabel={getPlainText(t('sentPhoto'))}
        contentFit="contain"
        cachePolicy="memory"
        onLoad={({source}) => setAspectRatio(source.width / source.height)}
        style={[styles.photo, {aspectRatio, maxWidth: maxHeight * aspectRatio}]}
      />
    )
  );
};

export default ProblemPhoto;

const useStyles = createStyles(colors => ({
  photo: {
    width: '100%',
    alignSelf: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
}));
