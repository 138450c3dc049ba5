import type { LetterChoices, Place } from '../../../engine/meter/mode';
import {
  EMBEDDING_UNIT,
  HIDDEN_UNITS,
  MEMORY_UNIT,
  Network,
  OUTPUT_UNIT,
} from '../../../engine/meter/network';
import { extendHistory } from '../../../engine/meter/reader';
import { MAX_SOUNDS, type Sound } from '../../../engine/meter/sounds';
import type { Weights } from '../../../engine/meter/weights';
import { rowStepper, weightStepper } from './adagrad';

export type FloatWeights = Record<keyof Weights, Float32Array>;

const MEMORY_RATE = 0.12;
const EMBEDDING_RATE = 0.045;
const OUTPUT_RATE = 0.08;
/** An error this small has nothing left to teach. */
const NEGLIGIBLE = 0.001;

/** Takes a gradient step towards the sounds that a word had in its place. */
export function readerTeacher(letterChoices: LetterChoices, weights: FloatWeights) {
  const network = new Network(weights);
  const stepMemory = weightStepper(weights.memory, MEMORY_RATE / MEMORY_UNIT);
  const stepEmbeddings = rowStepper(
    weights.embeddings,
    HIDDEN_UNITS,
    EMBEDDING_RATE / EMBEDDING_UNIT,
  );
  const stepOutputs = rowStepper(weights.outputs, HIDDEN_UNITS, OUTPUT_RATE / OUTPUT_UNIT);
  const outputGradient = new Float64Array(HIDDEN_UNITS);
  const letterGradient = new Float64Array(HIDDEN_UNITS);
  const wordGradient = new Float64Array(HIDDEN_UNITS);

  function correctScore({ id }: Sound, error: number): void {
    if (Math.abs(error) < NEGLIGIBLE) return;
    const { hidden, slots } = network;
    for (const slot of slots) stepMemory(slot + id, error);
    const row = network.outputSet * MAX_SOUNDS + id;
    for (let unit = 0; unit < HIDDEN_UNITS; unit++) {
      outputGradient[unit] = error * hidden[unit] * EMBEDDING_UNIT;
      if (hidden[unit] > 0)
        letterGradient[unit] += error * weights.outputs[row * HIDDEN_UNITS + unit] * OUTPUT_UNIT;
    }
    stepOutputs([row], outputGradient);
  }

  return (place: Place, sounds: Sound[]): void => {
    network.enterWord(place);
    wordGradient.fill(0);
    for (
      let index = 0, history = 0;
      index < sounds.length;
      history = extendHistory(history, sounds[index++])
    ) {
      const choices = letterChoices(place, index, sounds[index - 1]);
      const answer = choices.findIndex(({ sound }) => sound === sounds[index]);
      if (answer < 0) break;
      if (choices.length === 1) continue;
      network.enterLetter(place, index);
      const costs = network.price(choices, history);
      if (costs[answer] < NEGLIGIBLE) continue;
      letterGradient.fill(0);
      choices.forEach(({ sound }, i) =>
        correctScore(sound, Math.exp(-costs[i]) - Number(i === answer)),
      );
      stepEmbeddings([...network.letterRows, network.historyRow], letterGradient);
      for (let unit = 0; unit < HIDDEN_UNITS; unit++) wordGradient[unit] += letterGradient[unit];
    }
    stepEmbeddings(network.wordRows, wordGradient);
  };
}
