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

export const createLanguageModel = (settings: LanguageModelSettings): LanguageModel => ({
  ask: async ({ instructions, input, schema, signal }) => {
    // Slow to load, and most servers have no model.
    const { createOpenAICompatible } = await import('@ai-sdk/openai-compatible');
    const { extractJsonMiddleware, generateText, Output, wrapLanguageModel } = await import('ai');
    const provider = createOpenAICompatible({
      name: 'operator',
      baseURL: settings.baseUrl,
      apiKey: settings.apiKey,
      supportsStructuredOutputs: true,
    });
    const { output } = await generateText({
      model: wrapLanguageModel({
        model: provider(settings.model),
        middleware: extractJsonMiddleware(),
      }),
      system: instructions,
      prompt: input,
      output: Output.object({ schema }),
      abortSignal: signal,
    });
    return output;
  },
});
