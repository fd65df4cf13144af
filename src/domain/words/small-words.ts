/** English words that mostly carry grammar, in their King James and modern forms. */
const SMALL_WORDS = new Set(
  `a an the this that these those such some any all every each both either
  i me my mine we us our ours thou thee thy thine ye you your yours he him his she her hers it its
  they them their theirs myself thyself himself herself itself ourselves yourselves themselves own
  who whom whose which what whoso whosoever whatsoever when where whither whence why how
  and but or nor neither for so yet if as than because lest though although while whether until till
  then now thus also even there here therefore wherefore moreover o oh yea not no
  of to unto in into on upon at by with from against before after among about above over under
  through throughout toward towards between within without according concerning
  out up down forth away off back again
  thereof therein thereon thereto therewith whereof wherein whereon whereby wherewith
  am art is are was wast were wert be been being have hast hath has had hadst having
  do dost doth did didst shall shalt will wilt should shouldest would wouldest
  may mayest might mightest can canst cannot could must let`.split(/\s+/),
);

export function isSmallWord(lowerCaseWord: string): boolean {
  return SMALL_WORDS.has(lowerCaseWord);
}
