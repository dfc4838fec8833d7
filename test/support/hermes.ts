/** The hermes-compiler package has no binary for Linux on Arm. */
export const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');
