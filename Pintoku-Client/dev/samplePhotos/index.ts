/** Drawn by `npm run draw:samples`. */
export const SAMPLE_PHOTOS: {label: string; source: number}[] = [
  {label: '小1 たし算 (Addition)', source: require('./addition.jpg')},
  {label: 'ドリル (A page to crop)', source: require('./drillPage.jpg')},
  {
    label: '小3 かけ算 (Multiplication)',
    source: require('./multiplication.jpg'),
  },
  {label: '小3 文章題 (Word problem)', source: require('./wordProblem.jpg')},
  {label: '小5 分数 (Fractions)', source: require('./fractions.jpg')},
  {label: '中1 方程式 (Equation)', source: require('./linearEquation.jpg')},
  {label: '中2 連立方程式 (System)', source: require('./equationSystem.jpg')},
  {
    label: '中3 二次方程式 (Quadratic)',
    source: require('./quadraticEquation.jpg'),
  },
];
