import {
  createClient,
  derivePasscodeKey,
  publicKeyOf,
  randomSecret,
  type Client,
  type SigningKey,
  type Tokens,
} from '@pots/contract';

/** A signed-in phone: its tokens, its passcode and the typed client, which refreshes by itself. */
export class TestPhone {
  readonly api: Client;
  readonly passcode = '48213';
  tokens: Tokens;
  isSignedOut = false;

  readonly #secret = randomSecret();

  constructor(url: string, tokens: Tokens) {
    this.tokens = tokens;
    this.api = createClient(url, {
      tokens: () => this.tokens,
      saveTokens: (renewed) => {
        this.tokens = renewed;
      },
      onSignedOut: () => {
        this.isSignedOut = true;
      },
    });
  }

  key(passcode: string = this.passcode): SigningKey {
    return derivePasscodeKey(this.#secret, passcode);
  }

  async setPasscode(): Promise<void> {
    const { refreshToken } = this.tokens;

    await this.api.setPasscodeKey({ publicKey: publicKeyOf(this.key()), refreshToken });
  }
}
