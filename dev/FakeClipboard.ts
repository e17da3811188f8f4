import type { Clipboard } from '@services/Clipboard';

export class FakeClipboard implements Clipboard {
  text: string | null = null;

  setText(text: string): void {
    this.text = text;
  }
}
