import 'ws';

// ws exports this class, and its type declarations leave it out.
declare module 'ws' {
  export class Sender {
    static frame(
      data: Buffer,
      options: { fin: boolean; opcode: number; mask: boolean; readOnly: boolean },
    ): Buffer[];
  }
}
