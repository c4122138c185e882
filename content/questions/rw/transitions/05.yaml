subskill: Transitions
questions:
  - id: trn-101
    difficulty: hard
    topic: Northwest Coast clam gardens
    passage: |-
      The rock-walled terraces with which Indigenous peoples of the Northwest Coast multiplied their clam harvests rank among the continent’s most enduring works of cultivation. ______ the abundance of those shores earned the region a prominent place in anthropology textbooks, where it long served to demonstrate that elaborate societies could arise on nothing but what nature happened to provide.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Fittingly,'
        mistake: |-
          A place in textbooks sounds like deserved recognition. But the textbooks credited nature alone, overlooking the very achievement that the first sentence praises.
      - text: 'Ironically,'
        correct: true
      - text: 'Indeed,'
        mistake: |-
          This would confirm that the terraces were great works of cultivation. The textbooks taught the reverse, that the region’s people had prospered without cultivating anything.
      - text: 'Likewise,'
        mistake: |-
          Ranking highly and earning a prominent place sound like two honors. The first is for cultivating, though, and the second is for supposedly not needing to.
    rationale: |-
      The first sentence says that people cultivated these shores and increased their yield. The second says that the shores’ abundance was used to show what societies can do with no cultivation at all. The fruits of their work became evidence that they had done none, a reversal that “ironically” captures.
      Read to the end: a sentence that opens like praise may close on a misunderstanding.

  - id: trn-102
    difficulty: medium
    topic: Prochlorococcus abundance
    passage: |-
      The marine bacterium *Prochlorococcus* is thought to be the most abundant photosynthetic organism on Earth. ______ it is all but absent from polar seas and is often outnumbered along coasts. The warm open ocean where it flourishes is so vast, though, that these gaps in its range hardly affect its standing.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Accordingly,'
        mistake: |-
          This would make the bacterium’s absence from polar seas a result of its abundance. Being plentiful overall doesn’t cause it to be scarce anywhere.
      - text: 'Furthermore,'
        mistake: |-
          The sentence does give more facts, but “furthermore” adds support in the same direction. These facts seem to count against the opening claim.
      - text: 'Admittedly,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          There is some tension here, but “instead” would replace the first claim with the second. The last sentence shows that the first claim still stands.
    rationale: |-
      The writer claims that the bacterium is extremely abundant, mentions places where it is scarce, and then explains why those places hardly matter. The middle sentence grants a point that seems to weaken the claim, which is the job of “admittedly.”
      Read past the blank. A later “though” or “but” often reveals that the previous sentence was a concession.

  - id: trn-103
    difficulty: easy
    topic: infant statistical learning
    passage: |-
      Babies are remarkably good at noticing patterns, and they do so with more than one sense. By eight months of age, they can detect which syllables tend to follow one another in a stream of speech. ______ they can learn the order in which colored shapes usually appear on a screen.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'On the contrary,'
        mistake: |-
          Sounds and shapes are different, but the second ability doesn’t contradict the first. Both show that babies are good at finding patterns.
      - text: 'In addition,'
        correct: true
      - text: 'In short,'
        mistake: |-
          This phrase introduces a summary. The sentence about colored shapes brings in new information instead of condensing what was said about speech.
      - text: 'For this reason,'
        mistake: |-
          The text doesn’t say that tracking syllables is what lets babies track shapes. The two skills are simply listed side by side.
    rationale: |-
      The opening says that babies notice patterns with “more than one sense.” The next sentence covers hearing, and the last covers sight. “In addition” joins the second ability to the first.
      When an opening sentence promises more than one of something, expect a list, with a transition that adds each new item.

  - id: trn-104
    difficulty: hard
    topic: ballooning spiders
    passage: |-
      Spiders that “balloon” on strands of silk may owe their flights chiefly to the atmosphere’s electric field, traditional appeals to the wind notwithstanding. ______ moving air is not indispensable, as launches in electrified but draftless chambers attest, however little such trials can reveal about which force predominates outdoors.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'What is more,'
        mistake: |-
          “Not indispensable” sounds like a bolder claim being piled on. It is a more modest one: showing that spiders can fly without wind falls short of showing that electricity dominates.
      - text: 'In other words,'
        mistake: |-
          Saying that wind isn’t strictly necessary differs from saying that electricity does most of the work. The sentence’s ending stresses exactly that gap.
      - text: 'Consequently,'
        mistake: |-
          This draws a firm fact from a mere “may.” The writer knows that wind isn’t essential from the chamber trials, not from the guess about what usually happens.
      - text: 'At the very least,'
        correct: true
    rationale: |-
      The first sentence floats a strong claim: electricity may be the main force. The second offers something weaker but certain, that spiders can launch without wind, and admits that this doesn’t settle the stronger claim. “At the very least” retreats from a bold possibility to the minimum that has been shown.
      When two sentences lean the same way, compare how much each one claims.

  - id: trn-105
    difficulty: easy
    topic: Georgian polyphony
    passage: |-
      Traditional songs in the country of Georgia usually have three vocal parts, but styles vary by region. In Kakheti, in the east, two soloists often unwind slow melodies over a long, steady bass note. ______ in Guria, in the west, all three parts tend to move rapidly, with the bass leaping from note to note.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Similarly,'
        mistake: |-
          Both regions use three parts, but these sentences stress how unlike they sound: slow and steady in one, rapid and leaping in the other.
      - text: 'As a result,'
        mistake: |-
          Nothing suggests that the slow singing of Kakheti causes the fast singing of Guria. The two styles are only being compared.
      - text: 'For instance,'
        mistake: |-
          An example here would have to illustrate Kakheti’s slow style, which was just described. This sentence moves to another region with another style.
      - text: 'By contrast,'
        correct: true
    rationale: |-
      Line up the details: east and west, slow melodies and rapid ones, a steady bass and a leaping bass. Each pair is a difference, so “by contrast” is the logical link.
      The opening statement that “styles vary by region” prepares you for this. Matched opposites across two sentences call for a contrast transition.

  - id: trn-106
    difficulty: medium
    topic: nilometers history
    passage: |-
      Egypt’s nilometers, stone gauges that measured the Nile’s annual flood, were built to help officials forecast harvests and set taxes, but their readings have served purposes that no official foresaw. ______ climate scientists have searched centuries of measurements from Cairo’s Roda Island for traces of past El Niño events in the distant Pacific.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'However,'
        mistake: |-
          Climate research does differ from tax collection, but the first sentence has already made that turn with “but.” The second continues in the new direction.
      - text: 'In addition,'
        mistake: |-
          This would present the climate research as something beyond the unforeseen purposes. It is one of those purposes, and the first to be named.
      - text: 'Afterward,'
        mistake: |-
          The scientists came later than the officials, but their work didn’t follow the unforeseen uses just mentioned. It is one of those uses.
      - text: 'For example,'
        correct: true
    rationale: |-
      The first sentence ends with a general claim: the readings have served unforeseen purposes. Studying El Niño is one such purpose, so the second sentence illustrates the claim.
      When a sentence changes direction partway through, the next transition usually connects to where it ended up. Here that is the clause after “but.”

  - id: trn-107
    difficulty: hard
    topic: plain-language government forms
    passage: |-
      Error rates flatter any procedure forbidding enough to repel those likeliest to err, a distortion that reformers seldom think to discount in advance. One agency’s scrupulously plain revision of a benefits form, ______ compiled a markedly worse record than the impenetrable original, which few applicants without a lawyer had ventured to complete.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'for example,'
        correct: true
      - text: 'nevertheless,'
        mistake: |-
          A clearer form with more errors sounds like a surprise. The opening predicts it, though: the old form looked good only because it scared off inexpert applicants.
      - text: 'admittedly,'
        mistake: |-
          A poor record seems like an awkward fact to concede. The writer is criticizing error rates, however, and this misleading record is evidence for that criticism.
      - text: 'likewise,'
        mistake: |-
          This needs an earlier case for the agency’s experience to resemble. The first sentence offers only a general rule, and the agency’s two forms fall under it.
    rationale: |-
      Translate the opening: a hard procedure can have a low error rate because people who would make mistakes never try it. The old form was attempted mostly by people with lawyers, so it scored better than the plain one. That is one case of the distortion, so “for example” fits.
      Put an abstract claim in your own words, then see whether the next sentence acts it out.

  - id: trn-108
    difficulty: easy
    topic: Mongol yam relay
    passage: |-
      The rulers of the thirteenth-century Mongol Empire wanted their orders to travel across thousands of miles as quickly as possible. ______ they created the *yam*, a chain of relay stations where a messenger could trade a tired horse for a fresh one and ride on with hardly a pause.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Despite this,'
        mistake: |-
          This would mean that the stations went against the rulers’ wishes. Fresh horses gave them exactly the speed that they wanted.
      - text: 'In comparison,'
        mistake: |-
          No two things are being compared. Both sentences are about the same rulers, first what they wanted and then what they did.
      - text: 'To that end,'
        correct: true
      - text: 'In other words,'
        mistake: |-
          Wanting fast messages and building relay stations aren’t the same idea in different words. One is a goal, and the other is an action.
    rationale: |-
      The first sentence states a goal: the rulers wanted orders to travel quickly. The second tells what they built to reach it. “To that end” means “for that purpose,” so it links the two.
      When you see a verb like “wanted” or “hoped,” check whether the next sentence describes a step toward that aim.

  - id: trn-109
    difficulty: hard
    topic: olm cave adaptations
    passage: |-
      Darkness has been a less thorough editor of the olm, a European cave salamander, than appearances suggest. The adult’s eyes, though shrunken and sealed beneath skin, have never relinquished their sensitivity to light. The animal’s ghostly pallor, ______ is readily surrendered, giving way to dusky pigment in individuals kept under illumination.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'similarly,'
        correct: true
      - text: 'by contrast,'
        mistake: |-
          “Never relinquished” and “readily surrendered” look like opposites. But surrendering pallor means keeping the ability to make pigment, so both sentences describe an ability that has survived.
      - text: 'consequently,'
        mistake: |-
          Light figures in both sentences, but nothing says that the eyes’ sensitivity causes the skin to darken. They are two separate traits that cave life has spared.
      - text: 'admittedly,'
        mistake: |-
          Something “surrendered” sounds like a loss that counts against the opening claim. Regaining color supports that claim, since it shows that darkness hasn’t erased pigment for good.
    rationale: |-
      The opening says that cave life has removed less from the olm than it seems. The eyes look useless but still sense light. The skin looks colorless but can still make pigment. Both are abilities that survive despite appearances, so “similarly” fits.
      Opposite verbs can make the same point when their objects are opposite too. Keeping an ability and shedding a deficiency are alike.

  - id: trn-110
    difficulty: medium
    topic: Sappho’s fragments
    passage: |-
      Many lines by the Greek poet Sappho survive only because ancient grammarians quoted them to illustrate her dialect, selecting passages for their linguistic irregularity without regard to their literary merit. ______ these verses were saved for being odd, not for being good. That so many are beautiful anyway suggests how much has been lost.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Put simply,'
        correct: true
      - text: 'All the same,'
        mistake: |-
          “Odd, not good” contains a contrast, but it is the one already drawn between irregularity and merit. The two sentences agree with each other.
      - text: 'What is more,'
        mistake: |-
          This promises a further point, and none arrives. “Odd” repeats “linguistic irregularity,” while “good” repeats “literary merit” in everyday language.
      - text: 'Later on,'
        mistake: |-
          The verses weren’t saved at some later stage. The grammarians’ quoting was itself what saved them, so both sentences describe one event.
    rationale: |-
      Match the pieces. Selected for “linguistic irregularity” becomes “saved for being odd,” and “without regard to their literary merit” becomes “not for being good.” The second sentence repeats the first in plainer words, which is what “put simply” announces.
      If every part of a sentence has a twin in the previous one, you are looking at a restatement.
