import { CHARACTER_CLASSES } from "./models";
import type { Recognition } from "./recognition";

// The model seldom ranks a space first, but gives it a small probability between words.
const MIN_SPACE_PROBABILITY = 0.05;

const BLANK_CLASS = 0;
const SPACE_CLASS = CHARACTER_CLASSES.length - 1;
// Most of the dictionary is Chinese. Excluding it resolves look-alikes in favour of Latin text.
const LATIN_CLASSES = CHARACTER_CLASSES.flatMap((character, classIndex) =>
  /^[ -~À-ÿ’]?$/.test(character.normalize("NFKC")) ? [classIndex] : [],
);

/** Greedy CTC decoding of `output`, which holds every class's probability at each time step. */
export function decodeRecognition(output: Float32Array): Recognition {
  const probabilities: number[] = [];
  let text = "";
  let previousClass = BLANK_CLASS;
  let spaceProbability = 0;
  for (let offset = 0; offset < output.length; offset += CHARACTER_CLASSES.length) {
    const getProbability = (classIndex: number): number => output[offset + classIndex] ?? 0;
    const bestClass = LATIN_CLASSES.reduce((a, b) =>
      getProbability(b) > getProbability(a) ? b : a,
    );
    if (bestClass === BLANK_CLASS || bestClass === SPACE_CLASS) {
      spaceProbability = Math.max(spaceProbability, getProbability(SPACE_CLASS));
    } else if (bestClass === previousClass) {
      probabilities.push(Math.max(probabilities.pop() ?? 0, getProbability(bestClass)));
    } else {
      text += `${spaceProbability > MIN_SPACE_PROBABILITY ? " " : ""}${CHARACTER_CLASSES[bestClass]}`;
      probabilities.push(getProbability(bestClass));
      spaceProbability = 0;
    }
    previousClass = bestClass;
  }
  return { text: text.normalize("NFKC").trim(), probabilities };
}
