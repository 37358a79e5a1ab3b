const {TestEnvironment} = require('jest-environment-node');

/** ONNX Runtime checks its native outputs with instanceof, which fails across Jest's realms. */
module.exports = class OnnxEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global, {Float32Array, Int32Array});
  }
};
