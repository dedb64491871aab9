// Synthesises assets/sounds/*.wav. Run it with `npm run assets`.
import { writeFileSync } from 'node:fs';

const RATE = 22_050;
const EDGE_SECONDS = 0.008;

interface Note {
  seconds: number;
  hertz: number;
  /** The pitch that the note slides to. */
  toHertz?: number;
  /** The strength of each harmonic, from the first. */
  harmonics: number[];
  /** How fast the note dies away; 0 holds it. */
  decay: number;
}

const BELL = [1, 0.4, 0.15];
const BRASS = [1, 0.7, 0.5, 0.35, 0.25, 0.15];
const REED = [1, 0, 0.6, 0, 0.45, 0, 0.3];

const blast: Note = { seconds: 0.35, hertz: 330, harmonics: REED, decay: 0 };
const rest: Note = { seconds: 0.1, hertz: 0, harmonics: REED, decay: 0 };

const SOUNDS: Record<string, Note[]> = {
  double: [
    { seconds: 0.09, hertz: 659, harmonics: BELL, decay: 4 },
    { seconds: 0.09, hertz: 988, harmonics: BELL, decay: 4 },
    { seconds: 0.42, hertz: 1319, harmonics: BELL, decay: 7 },
  ],
  bust: [
    { seconds: 0.2, hertz: 311, harmonics: BRASS, decay: 2 },
    { seconds: 0.6, hertz: 277, toHertz: 131, harmonics: BRASS, decay: 3 },
  ],
  buzzer: [blast, rest, blast, rest, { ...blast, seconds: 0.7 }],
};

function samplesOf({ seconds, hertz, toHertz = hertz, harmonics, decay }: Note): number[] {
  const peak = harmonics.reduce((sum, strength) => sum + strength);
  return Array.from({ length: Math.round(seconds * RATE) }, (_, index) => {
    const time = index / RATE;
    const phase = 2 * Math.PI * (hertz + ((toHertz - hertz) * time) / (2 * seconds)) * time;
    const wave = harmonics.reduce(
      (sum, strength, order) => sum + strength * Math.sin(phase * (order + 1)),
      0,
    );
    // A note that starts or stops at full volume clicks.
    const edge = Math.min(1, time / EDGE_SECONDS, (seconds - time) / EDGE_SECONDS);
    return (wave / peak) * edge * Math.exp(-decay * time);
  });
}

/** Mono, 16-bit PCM. */
function wavOf(samples: number[]): Buffer {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF');
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16);
  file.writeUInt16LE(1, 20);
  file.writeUInt16LE(1, 22);
  file.writeUInt32LE(RATE, 24);
  file.writeUInt32LE(RATE * 2, 28);
  file.writeUInt16LE(2, 32);
  file.writeUInt16LE(16, 34);
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => file.writeInt16LE(Math.round(sample * 32_000), 44 + index * 2));
  return file;
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  writeFileSync(`assets/sounds/${name}.wav`, wavOf(notes.flatMap(samplesOf)));
}
