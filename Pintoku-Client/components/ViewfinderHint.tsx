import {maxFontScales} from '../config/theme';
import RubyText from './RubyText';

/** The instruction under the photo on Camera and Crop. */
const ViewfinderHint = ({children}: {children: string}) => (
  <RubyText
    size={15}
    maxFontScale={maxFontScales.label}
    color="onStrong"
    isCentered>
    {children}
  </RubyText>
);

export default ViewfinderHint;
