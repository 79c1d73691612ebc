/** Spelled-out numbers. Tens and units are joined by the grammar. */
// prettier-ignore
export const NUMBERS = {
  cardinals: {
    1: 'one', 2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 7: 'seven', 8: 'eight', 9: 'nine', 10: 'ten',
    11: 'eleven', 12: 'twelve', 13: 'thirteen', 14: 'fourteen', 15: 'fifteen', 16: 'sixteen', 17: 'seventeen',
    18: 'eighteen', 19: 'nineteen', 20: 'twenty', 30: 'thirty', 40: 'forty|fourty', 50: 'fifty', 60: 'sixty',
    70: 'seventy', 80: 'eighty', 90: 'ninety',
  },
  ordinals: {
    1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth', 6: 'sixth', 7: 'seventh', 8: 'eighth|eigth', 9: 'ninth|nineth',
    10: 'tenth', 11: 'eleventh', 12: 'twelfth|twelveth|twelth', 13: 'thirteenth', 14: 'fourteenth', 15: 'fifteenth', 16: 'sixteenth',
    17: 'seventeenth', 18: 'eighteenth', 19: 'nineteenth', 20: 'twentieth', 30: 'thirtieth',
  },
  /** Arabic names the hours with feminine ordinals. */
  hourOrdinals: {},
  twoThousand: 'two thousand|twenty',
  /** A number after one of these is a label, not a date or a time. */
  labels: `no .?|number|num|#|room|rooms|slide|slides|page|pages|chapter|ch|section|part|step|item|line|row|floor|level
    flat|apartment|apt|unit|villa|gate|terminal|seat|table|desk|building|block|plot|lot|bay|ticket|issue|bug|invoice
    order|po|form|version|ver|v|rev|revision|release|build|sprint|phase|stage|grade|year|class|lesson|module|question
    exercise|episode|season|volume|figure|fig|clause|article|size|flight|route|bus|ref|id|case|code|ext|option|batch
    iphone|ios|android|windows|python|score|ratio|scale|$|£|€`,
};
