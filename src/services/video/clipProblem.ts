/** Why a file cannot become a video memory. Each cause has its sentence in every language. */
export type ClipFault = 'empty' | 'too_large' | 'not_video' | 'cut_off' | 'damaged' | 'unsupported';

export class ClipProblem extends Error {
  constructor(
    readonly fault: ClipFault,
    options?: ErrorOptions,
  ) {
    super(fault, options);
    this.name = 'ClipProblem';
  }
}
