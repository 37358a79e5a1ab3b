export {buildEquationSteps, listEquationLines} from './equationSlides';
export {buildQuadraticSteps, listRootBindings} from './quadraticSlides';
export {solveLinearEquation, type LinearSolution} from './solveLinear';
export {solveQuadraticEquation, type QuadraticSolution} from './solveQuadratic';
export {solveSystem, type SystemSolution} from './solveSystem';
export {buildSystemSteps} from './systemSlides';
