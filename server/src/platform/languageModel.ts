import {z} from 'zod';

export type JsonPrompt = {
  instructions: string;
  input: string;
  schema: z.ZodType;
  signal: AbortSignal;
};

export interface LanguageModel {
  /** Resolves to the model's parsed JSON output, which the caller must validate. */
  generateJson(prompt: JsonPrompt): Promise<unknown>;
}

type ChatModelOptions = {baseUrl: string; model?: string; apiKey?: string};

const completionSchema = z.object({
  // A truncated answer also arrives as HTTP 200, with finish_reason "length".
  choices: z.tuple([
    z.object({
      finish_reason: z.literal('stop'),
      message: z.object({content: z.string()}),
    }),
  ]),
});

/** A client of the chat-completions API that llama.cpp, Ollama and vLLM share. */
export function createChatModel({
  baseUrl,
  model,
  apiKey,
}: ChatModelOptions): LanguageModel {
  return {
    async generateJson({instructions, input, schema, signal}) {
      const response = await fetch(`${baseUrl}/chat/completions`, {
        method: 'POST',
        signal,
        redirect: 'error',
        headers: {
          'content-type': 'application/json',
          ...(apiKey && {authorization: `Bearer ${apiKey}`}),
        },
        body: JSON.stringify({
          model,
          max_tokens: 400,
          messages: [
            {role: 'system', content: instructions},
            {role: 'user', content: input},
          ],
          response_format: {
            type: 'json_schema',
            json_schema: {
              name: 'output',
              strict: true,
              schema: z.toJSONSchema(schema),
            },
          },
        }),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw Object.assign(
          new Error(`Model server answered HTTP ${response.status}`),
          {responseCode: response.status},
        );
      }
      const {choices} = completionSchema.parse(await response.json());
      return JSON.parse(choices[0].message.content);
    },
  };
}
