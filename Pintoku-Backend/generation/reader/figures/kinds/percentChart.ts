import {minBy, sumBy} from 'es-toolkit';
import {getDistance} from '../drawing/geometry';
import {findAskedUnit, isPlainSurvey, type FigureDescriber} from '../question';

/** A pie or band chart with a percentage printed at each name. */
export const describePercentChart: FigureDescriber = (
  {labels, glyphHeight},
  {text, request},
) => {
  const unit = findAskedUnit(request);
  const shares = labels.flatMap(
    label =>
      /([\d.]+)%\)?$/
        .exec(label.text)
        ?.slice(1)
        .map(percent => ({...label, percent: Number(percent)})) ?? [],
  );
  const names = labels.filter(
    label =>
      /^[^\d(]{2}|^[一-龠]/.test(label.text) &&
      request.includes(label.text.replace(/\(?[\d.]+%\)?$/, '')),
  );
  const [total, ...otherTotals] =
    text.match(new RegExp(`\\d+${unit}`, 'g')) ?? [];
  if (
    !/[円帯]グラフ/.test(text) ||
    unit === '' ||
    sumBy(shares, ({percent}) => percent) !== 100 ||
    names.length !== 1 ||
    !total ||
    otherTotals.length > 0 ||
    !isPlainSurvey(text, [parseFloat(total)]) ||
    /[とや](?!き|す)|ない|あわせ|全[体部](?:で|は|の[^、]*は)、?何/.test(
      request,
    )
  ) {
    return null;
  }
  const share = minBy(shares, candidate => getDistance(candidate, names[0]))!;
  const isTotalOfPart = labels.some(
    label =>
      label !== names[0] &&
      /^[^\d(]{2,}$/.test(label.text) &&
      shares.some(other => getDistance(other, label) < 1.6 * glyphHeight) &&
      text.includes(label.text),
  );
  return getDistance(share, names[0]) < 1.6 * glyphHeight && !isTotalOfPart
    ? `${total}の${share.percent}%は何${unit}ですか。`
    : null;
};
