// hermes-compiler ships binaries for macOS, Windows and x64 Linux only.
export const HAS_HERMES_COMPILER: boolean = process.platform !== 'linux' || process.arch === 'x64';
