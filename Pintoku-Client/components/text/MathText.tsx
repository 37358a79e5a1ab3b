import {PixelRatio, StyleSheet, Text, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {fonts} from '../../config/theme';
import type {MathNode} from './mathNodes';

export interface Font {
  color: string;
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** Splits before each operator, so that a long expression can wrap. */
const TERM_PATTERN = /.[^＋−×÷＝]*/gu;

const VARIABLE_SCALE = 1.12;
/** In em. A centred line of the italic font has its baseline this far above the text font's, where 2x looks like a power. */
const VARIABLE_BASELINE_OFFSET = 0.16;

export function scaleFont(font: Font, scale: number): Font {
  const fontSize = font.fontSize * scale;
  return {...font, fontSize, lineHeight: Math.ceil(fontSize * 1.2)};
}

const MathElement = ({node, font}: {node: MathNode; font: Font}) => {
  const ruleColor = {borderColor: font.color};
  switch (node.type) {
    case 'symbols':
      return node.text.match(TERM_PATTERN)?.map((term, index) => (
        <Text key={index} style={font}>
          {term}
        </Text>
      ));
    case 'variable':
      return (
        <Text
          style={[
            font,
            styles.variable,
            {
              fontSize: font.fontSize * VARIABLE_SCALE,
              top:
                font.fontSize *
                PixelRatio.getFontScale() *
                VARIABLE_BASELINE_OFFSET,
            },
          ]}>
          {node.text}
        </Text>
      );
    case 'fraction':
      return (
        <View style={styles.fraction}>
          <MathText nodes={node.numerator} font={scaleFont(font, 0.88)} />
          <View style={[styles.fractionBar, ruleColor]} />
          <MathText nodes={node.denominator} font={scaleFont(font, 0.88)} />
        </View>
      );
    case 'superscript':
      return (
        <View style={{paddingBottom: font.fontSize * 0.55}}>
          <MathText nodes={node.children} font={scaleFont(font, 0.65)} />
        </View>
      );
    case 'root':
      return (
        <View style={styles.root}>
          <View style={{width: font.fontSize * 0.65}}>
            <Svg
              width="100%"
              height="100%"
              viewBox="0 0 10 20"
              preserveAspectRatio="none"
              style={StyleSheet.absoluteFill}>
              <Path
                d="M0.5 13 L2.5 11.5 L5 19 L10 0"
                fill="none"
                stroke={font.color}
                strokeWidth={1.3}
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <MathElement node={{...node, type: 'overline'}} font={font} />
        </View>
      );
    case 'overline':
      return (
        <View style={[styles.overline, ruleColor]}>
          <MathText nodes={node.children} font={scaleFont(font, 1)} />
        </View>
      );
    case 'rows':
      return (
        <View style={styles.environment}>
          {node.hasBrace && (
            <Text style={scaleFont(font, node.rows.length * 1.2)}>{'{'}</Text>
          )}
          <View
            style={node.hasBrace ? styles.system : [styles.column, ruleColor]}>
            {node.rows.map((row, index) => (
              <MathText key={index} nodes={row} font={font} />
            ))}
          </View>
        </View>
      );
  }
};

const MathText = ({nodes, font}: {nodes: MathNode[]; font: Font}) => (
  <View style={styles.row}>
    {nodes.map((node, index) => (
      <MathElement key={index} node={node} font={font} />
    ))}
  </View>
);

export default MathText;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
  },
  variable: {fontFamily: fonts.mathItalic, paddingRight: 1},
  fraction: {alignItems: 'center', marginHorizontal: 3},
  fractionBar: {
    alignSelf: 'stretch',
    borderTopWidth: 1.5,
    marginHorizontal: -1,
  },
  root: {flexDirection: 'row', marginHorizontal: 1},
  overline: {borderTopWidth: 1.5, paddingHorizontal: 1},
  environment: {flexDirection: 'row', flexShrink: 1, alignItems: 'center'},
  system: {flexShrink: 1},
  column: {alignItems: 'flex-end', borderBottomWidth: 1.5},
});
