import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { extractJsonMiddleware, generateText, Output, wrapLanguageModel } from 'ai';
import type { z } from 'zod';

interface ModelTask<Reply> {
  instructions: string;
  /** Anything that a user or a contract wrote goes here, never in the instructions. */
  input: string;
  schema: z.ZodType<Reply>;
  signal: AbortSignal;
}

export interface LanguageModel {
  ask<Reply>(task: ModelTask<Reply>): Promise<Reply>;
}

export interface LanguageModelSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export const createLanguageModel = (settings: LanguageModelSettings): LanguageModel => {
  const provider = createOpenAICompatible({
    name: 'operator',
    baseURL: settings.baseUrl,
    apiKey: settings.apiKey,
    supportsStructuredOutputs: true,
  });
  const model = wrapLanguageModel({
    model: provider(settings.model),
    middleware: extractJsonMiddleware(),
  });
  return {
    ask: async ({ instructions, input, schema, signal }) => {
      const { output } = await generateText({
        model,
        system: instructions,
        prompt: input,
        output: Output.object({ schema }),
        abortSignal: signal,
      });
      return output;
    },
  };
};
