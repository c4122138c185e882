subskill: Transitions
questions:
  - id: trn-101
    difficulty: hard
    topic: Northwest Coast clam gardens
    passage: |-
      The Indigenous builders of the Northwest Coast’s clam gardens were not confined to harvesting whatever a shoreline offered: their low rock walls trapped sediment, widening the band of beach in which clams thrive. ______ some gardens rest on what was once bare bedrock, where there had been no beach to widen and no clam bed to harvest.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          “No beach to widen” sounds like an objection. But making a beach from nothing strengthens the main claim, that builders weren’t limited by what the shoreline offered.
      - text: 'Indeed,'
        correct: true
      - text: 'In other words,'
        mistake: |-
          The sentence stays on the same theme, yet it isn’t a rewording. Creating a clam bed on bare rock is a new and larger feat than widening one.
      - text: 'Meanwhile,'
        mistake: |-
          This would shift to a separate development occurring at the same time. The bedrock gardens are instead the strongest evidence for the point just made.
    rationale: |-
      The main claim is that builders weren’t limited to what a shoreline offered. Widening a beach shows this, and creating one on bare rock shows it even more forcefully. “Indeed” introduces a statement that confirms a point by going further.
      Negative words don’t always signal contrast. Compare the new sentence with the earlier main claim, not just the nearest phrase.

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
      Spiders “balloon” aloft on strands of silk, a feat usually credited to wind. Yet the silk carries a charge, and the atmosphere’s electric field, imperceptible though it is to us, tugs on it whether or not the air is moving. ______ reports of spiders rising in a dead calm, however awkward for the usual account, need not be dismissed as mistaken.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          “Imperceptible” and “awkward” create a mood of contrast, but they sit in side remarks. The reports are believable because of the electric pull, not in spite of it.
      - text: 'Likewise,'
        mistake: |-
          Both sentences mention still air, but they aren’t parallel cases. One describes a force, and the other draws a conclusion from that force’s existence.
      - text: 'Granted,'
        mistake: |-
          This would admit a point against the writer’s position. Launches in calm air trouble the wind account, but they favor the electrical one that the writer is presenting.
      - text: 'Hence,'
        correct: true
    rationale: |-
      Remove the interruptions and two statements remain: an electric field pulls on silk even without wind, and reports of windless launches needn’t be dismissed. The first is the reason for the second, so “hence” fits.
      Words such as “though” and “however” inside a sentence don’t tell you how it relates to its neighbor. Compare the main clauses.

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
      An agency seldom learns that a benefits form is confusing until a year’s errors have been tallied. Plain-language editors are duly summoned, and the revision they produce is often a model of clarity. ______ the applicants who most needed such a form have given up, and few will return to discover that it exists.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'By then,'
        correct: true
      - text: 'Thereafter,'
        mistake: |-
          Time is the right relationship, but this reverses the order. The applicants gave up before the revision appeared, which is why they don’t know that it exists.
      - text: 'Consequently,'
        mistake: |-
          The confusing form did drive people away, but the previous sentence is about the clear revision. This word would make the improvement the cause of their quitting.
      - text: 'On the contrary,'
        mistake: |-
          The mood turns from good news to bad, yet this phrase would deny that the revision is clear. The writer’s complaint is that it comes too late.
    rationale: |-
      The text follows a slow process: a year of errors, then editors, then a clear form. The applicants “have given up” and don’t know that the new form exists, so they left before it arrived. “By then” marks something already complete when a stage is reached.
      Events aren’t always told in the order in which they happen. Use verb tenses to rebuild the timeline.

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
      The olm, a salamander of southeastern Europe’s caves, is routinely called blind, but life in darkness has cost it only one of the two capacities that the word “sight” runs together. ______ the adult’s shrunken, skin-covered eyes have ceased to resolve shapes without ceasing to register light, from which the animal promptly retreats.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Specifically,'
        correct: true
      - text: 'Nonetheless,'
        mistake: |-
          Shrunken eyes seem to clash with the claim that the olm isn’t simply blind. Read on, though: one ability lost and one kept is exactly what was claimed.
      - text: 'Moreover,'
        mistake: |-
          This would make the failure to resolve shapes a further loss. It is the same single loss that the first sentence mentioned without naming.
      - text: 'Conversely,'
        mistake: |-
          There is an opposition between shapes and light, but it lies within the second sentence. That sentence doesn’t reverse anything in the first.
    rationale: |-
      The first sentence says that the olm has lost one of two capacities but names neither. The second supplies both: resolving shapes is gone, and registering light remains. “Specifically” introduces the precise version of a general statement.
      If a sentence leaves you asking “which one?” and the next sentence answers, the relationship is specification, however negative the wording sounds.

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
