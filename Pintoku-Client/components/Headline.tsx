import RubyText from './RubyText';

export interface HeadlineProps {
  /** Markup, as is `message`. */
  title: string;
  message?: string;
}

/** A centred heading and the sentence under it. The parent sets the gap. */
const Headline = ({title, message}: HeadlineProps) => (
  <>
    <RubyText role="heading" size="title" isBold isCentered>
      {title}
    </RubyText>
    {message !== undefined && (
      <RubyText color="textSecondary" isCentered>
        {message}
      </RubyText>
    )}
  </>
);

export default Headline;
