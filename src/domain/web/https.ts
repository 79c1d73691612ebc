import { withoutUnseen } from '../common/text';

const MOST_ADDRESS_LENGTH = 2000;

/** Null unless the text is one https address with no user name or password in it. */
export function httpsAddress(text: string): URL | null {
  const typed = withoutUnseen(text);
  if (typed.length > MOST_ADDRESS_LENGTH || !/^https:\/\/[^\s/]\S*$/i.test(typed)) return null;
  try {
    const url = new URL(typed);
    url.hash = '';
    return url.username || url.password ? null : url;
  } catch {
    return null;
  }
}

export const isSuccess = (status: number): boolean => status >= 200 && status < 300;
