subskill: Transitions
questions:
  - id: trn-026
    difficulty: hard
    topic: Mapungubwe gold
    passage: |-
      Over the thirteenth century, the rulers of Mapungubwe, in southern Africa, made themselves ever more remote, withdrawing to a hilltop high above their subjects. ______ their gold was binding them ever more closely to strangers across the Indian Ocean, through a trade that predated the withdrawal and was neither prompted nor interrupted by it.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'All the while,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          Remoteness and closeness are opposites, but “instead” would mean that the trade happened in place of the withdrawal. The text says that both occurred.
      - text: 'Thereafter,'
        mistake: |-
          History passages often move forward in time, but this trade “predated the withdrawal” and ran throughout it, so it wasn’t a later stage.
      - text: 'In turn,'
        mistake: |-
          This would make the overseas ties the next link in a chain of effects. The text specifies that the withdrawal did not prompt the trade.
    rationale: |-
      The end of the passage fixes the relationship: the trade began before the rulers withdrew, wasn’t caused by their move, and never stopped for it. Two separate developments were unfolding over the same period, which is what “all the while” expresses.
      Opposite-sounding ideas don’t always replace each other. Check whether both are true at once.

  - id: trn-027
    difficulty: easy
    topic: friendship paradox
    passage: |-
      On average, people’s friends have more friends than they themselves do, a pattern known as the friendship paradox. To find well-connected students at a college, a researcher could map every friendship on campus. ______ she could skip the map, choose a few students at random, and ask each one to name a friend.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'For example,'
        mistake: |-
          Questioning a few random students isn’t an example of mapping every friendship. It is a way to avoid making the map.
      - text: 'Alternatively,'
        correct: true
      - text: 'Consequently,'
        mistake: |-
          Being able to map the whole campus doesn’t cause the shortcut. The two methods are separate routes to the same goal.
      - text: 'In other words,'
        mistake: |-
          This promises the same idea reworded, but the last sentence describes a different method from the one just before it.
    rationale: |-
      The researcher “could map every friendship,” or she “could skip the map” and ask a few students to name friends. These are two options for finding well-connected people, and “alternatively” introduces a second option.
      When “could” appears in two sentences in a row, see whether the writer is offering a choice between them.

  - id: trn-028
    difficulty: medium
    topic: hummingbird torpor
    passage: |-
      For a hummingbird high in the Andes, torpor is an excellent bargain: by letting its body temperature plunge overnight, the bird can cut its energy use by as much as 95 percent. ______ a torpid bird is too sluggish to flee a predator. On a freezing night, though, starvation is by far the likelier danger.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Moreover,'
        mistake: |-
          This would add a second reason that torpor is a bargain. Being unable to escape a predator counts against it.
      - text: 'In other words,'
        mistake: |-
          Low energy use and sluggishness sound related, but the risk from predators is new information. It doesn’t restate the claim that torpor pays off.
      - text: 'For instance,'
        mistake: |-
          An example here would need to show the bird benefiting from its savings. Helplessness before a predator illustrates a cost.
      - text: 'Admittedly,'
        correct: true
    rationale: |-
      The writer calls torpor a bargain, mentions a drawback, and then uses “though” to say that the drawback matters less than starving. The middle sentence is a point granted to the other side, so “admittedly” fits.
      Read past the sentence with the blank. A comeback in the following sentence is a strong sign of a concession.

  - id: trn-029
    difficulty: hard
    topic: slow-slip earthquakes
    passage: |-
      Since magnitude registers how much rock slips and how far, but not how quickly, it is an imperfect guide to violence, even at values ordinarily associated with ruined cities. ______ hardly a dish was rattled by the 2006 event in which a fault beneath Guerrero, Mexico, spent months creeping through the equivalent of a magnitude 7.5 earthquake.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          Quiet dishes clash with “ruined cities,” but that phrase isn’t the main claim. The claim is that high magnitudes needn’t be violent, and Guerrero agrees with it.
      - text: 'To take one case,'
        correct: true
      - text: 'To be fair,'
        mistake: |-
          This would introduce something in defense of magnitude as a guide to violence. The gentle Guerrero event is more evidence against it.
      - text: 'By the same token,'
        mistake: |-
          The sentences do agree, but this phrase introduces a separate, parallel point. Guerrero is an instance of the very point already made.
    rationale: |-
      Strip the first sentence to its core: a large magnitude doesn’t guarantee violent shaking, because the slip may be slow. Guerrero had a large magnitude, slow slip, and almost no shaking. It is one case of the general rule.
      Connect the blank to the previous sentence’s main claim, not to whichever vivid phrase happens to come last.

  - id: trn-030
    difficulty: easy
    topic: Nicaraguan Sign Language
    passage: |-
      Nicaraguan Sign Language emerged around 1980, when new schools in Managua brought many deaf children together for the first time. The children did not learn the language from their teachers, whose lessons focused on spoken Spanish. ______ they created it themselves while communicating on buses and in the schoolyard.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Likewise,'
        mistake: |-
          Inventing a language isn’t similar to being taught one. The text rejects one origin for the language and supplies another.
      - text: 'For instance,'
        mistake: |-
          Buses and schoolyards are specific details, but signing there is no example of the teachers’ lessons in spoken Spanish.
      - text: 'In conclusion,'
        mistake: |-
          The sentence comes last, but it doesn’t sum up earlier points. It gives new information about where the language came from.
      - text: 'Instead,'
        correct: true
    rationale: |-
      The second sentence says what didn’t happen: the children “did not learn the language from their teachers.” The third says what happened in its place: they created it. “Instead” links a rejected possibility to the real one.
      Watch for the pattern “not this, but that,” even when it is spread across two sentences.

  - id: trn-031
    difficulty: hard
    topic: snowflake branching
    passage: |-
      The near symmetry of a snowflake invites the mistaken inference that one arm sets a pattern for the rest. As the crystal falls through a patch of humid air, an arm sprouts side branches in response to local conditions alone. ______ its five counterparts, to which no signal passes, do likewise, having entered the same patch at the same instant.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In turn,'
        mistake: |-
          This suggests that the other arms follow the first or react to it. That is exactly the “mistaken inference” the opening sentence warns against.
      - text: 'As a result,'
        mistake: |-
          The five arms branch because of the humid air, not because one arm branched. With “no signal” passing, the first arm’s growth causes nothing in the others.
      - text: 'Meanwhile,'
        correct: true
      - text: 'By contrast,'
        mistake: |-
          Moving from one arm to the other five can feel like a contrast, but they “do likewise,” and for the same reason.
    rationale: |-
      The passage denies that one arm leads and the others copy. Each responds to the air on its own, and all six reach that air “at the same instant.” The events are simultaneous and independent, so “meanwhile” is the logical link.
      The order in which a writer describes events isn’t necessarily an order of time or of cause.

  - id: trn-032
    difficulty: medium
    topic: Vietnamese water puppetry
    passage: |-
      In Vietnamese water puppetry, performers stand behind a screen and guide wooden figures across a pool by means of submerged rods. The murky water both supports the action and conceals its causes. ______ the pool is at once a stage for the puppets and a curtain for the equipment that moves them.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In addition,'
        mistake: |-
          The stage and curtain may seem to be two further uses of the pool. They are the same two uses, supporting and concealing, under new names.
      - text: 'Even so,'
        mistake: |-
          A stage and a curtain do opposite jobs, but that tension lies within the last sentence. The sentence as a whole agrees with the previous one.
      - text: 'By comparison,'
        mistake: |-
          The sentence uses a metaphor, but it doesn’t set a second subject against the first. The “pool” and the “murky water” are the same thing.
      - text: 'Put another way,'
        correct: true
    rationale: |-
      Match the pieces of the last two sentences. “Supports the action” becomes “a stage,” and “conceals its causes” becomes “a curtain.” Nothing new has been added; the idea has been reworded as an image, so “put another way” fits.
      If every part of a sentence pairs with a part of the one before, you’re looking at a restatement.

  - id: trn-033
    difficulty: hard
    topic: Banda nutmeg
    passage: |-
      Europeans credited nutmeg with an abundance of virtues, but what recommended it to the Dutch East India Company, whose ambition was monopoly, was a certain deficiency in the tree. ______ it had failed to establish itself as a crop much beyond the Banda Islands, an archipelago small enough for a single fleet to seize and patrol.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Specifically,'
        correct: true
      - text: 'Nonetheless,'
        mistake: |-
          “Failed” sounds like a turn away from what “recommended” the tree. For a company seeking a monopoly, though, that failure was the attraction itself.
      - text: 'Consequently,'
        mistake: |-
          This treats the limited range as the effect of some other, unnamed flaw. The limited range is the deficiency, and it preceded the company’s interest.
      - text: 'Furthermore,'
        mistake: |-
          This would make the narrow range a second attraction, leaving the “certain deficiency” unexplained. The passage describes just one, first vaguely and then exactly.
    rationale: |-
      “A certain deficiency” leaves you asking which one, and why a company would welcome it. The second sentence answers: the tree was grown in just one tiny place, so its supply could be controlled. The sentence identifies the deficiency, making “specifically” the right link.
      A deliberately vague phrase is often a promise that the next sentence will spell it out.

  - id: trn-034
    difficulty: easy
    topic: solar sails
    passage: |-
      A solar sail is a thin, shiny sheet that uses the push of sunlight to move a spacecraft. Before launch, engineers fold the sail tightly and pack it into a small compartment. A rocket carries the spacecraft into orbit. ______ long poles extend from the craft and pull the sail open.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Previously,'
        mistake: |-
          This puts the steps in the wrong order. The sail stays folded during the rocket ride and opens only after reaching orbit.
      - text: 'Next,'
        correct: true
      - text: 'For example,'
        mistake: |-
          Opening the sail isn’t an example of a rocket carrying a spacecraft. It is a separate step in the mission.
      - text: 'In other words,'
        mistake: |-
          The last sentence doesn’t reword the one about the rocket. It reports a new action, performed by the poles.
    rationale: |-
      The passage follows a solar sail through a series of steps. It is packed before launch, carried into orbit, and pulled open. Because the opening comes after the trip to orbit, “next” is the logical transition.
      When a text describes a process, put the steps on a timeline and see where the sentence with the blank belongs.

  - id: trn-035
    difficulty: medium
    topic: Tarsila do Amaral’s modernism
    passage: |-
      Studying with Cubist painters in Paris in the early 1920s did nothing to weaken Tarsila do Amaral’s attachment to her native Brazil. ______ her time abroad intensified it: she came home eager to apply her new techniques to tropical plants, rural towns, and the bright colors she had loved as a child.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          “Weaken” and “intensified” are opposites, but the first sentence says that her attachment was not weakened. The two sentences point the same way.
      - text: 'Similarly,'
        mistake: |-
          This needs a second, comparable subject. Both sentences describe the same stay in Paris and its effect on the same painter.
      - text: 'In fact,'
        correct: true
      - text: 'Meanwhile,'
        mistake: |-
          This would shift to something else happening during her studies. “Her time abroad” is that very period of study, now described more forcefully.
    rationale: |-
      The first sentence makes a mild claim: Paris didn’t weaken her attachment to Brazil. The second goes further in the same direction: Paris strengthened it. “In fact” introduces a stronger version of what has just been said.
      Don’t overlook a negative such as “did nothing to,” since it can turn an apparent contrast into agreement.

  - id: trn-036
    difficulty: hard
    topic: payments for watershed protection
    passage: |-
      A city gains nothing for its water supply by paying upstream landowners who never intended to cut their forests, since it merely purchases what it would have had anyway. ______ it accomplishes little by paying landowners who fully intended to cut theirs, if they respond by clearing a different slope above the same river.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'By contrast,'
        mistake: |-
          The two groups of landowners have opposite intentions, but the sentences reach matching verdicts: the city “gains nothing” from one and “accomplishes little” with the other.
      - text: 'That is,'
        mistake: |-
          Both sentences describe wasted money, yet the second isn’t a rewording. It concerns different landowners and a different way for a payment to fail.
      - text: 'Similarly,'
        correct: true
      - text: 'As a result,'
        mistake: |-
          Wasting money on owners who would never cut doesn’t cause the second problem. That one arises independently, when other owners move their clearing elsewhere.
    rationale: |-
      “Never intended” and “fully intended” make the sentences look opposed, but those phrases only identify the landowners. The main clauses say that the city “gains nothing” and “accomplishes little.” Two different payments are alike in leaving the river no better protected.
      A transition relates what sentences assert, so compare their main verbs before their details.

  - id: trn-037
    difficulty: medium
    topic: Cahokia mounds
    passage: |-
      The clay in Monks Mound, the largest earthwork at the ancient city of Cahokia, swells when wet and shrinks when dry, and each such cycle loosens the slopes a little. The mound’s enormous bulk gives it an air of permanence but does nothing to keep water out. ______ stretches of unusually wet weather have sometimes ended with its sides slumping.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          Slumping does conflict with an “air of permanence,” but the previous sentence has already turned away from that idea with “but.” Its point is that water gets in.
      - text: 'Likewise,'
        mistake: |-
          This would introduce a comparable case, such as a second mound. The slumping is the outcome of this mound’s weakness, not a parallel to it.
      - text: 'In other words,'
        mistake: |-
          Saying that the sides have slumped isn’t another way of saying that water gets in. It is a further event that the water brings about.
      - text: 'As a result,'
        correct: true
    rationale: |-
      The first two sentences build a cause: moisture loosens the clay, and nothing about the mound’s size keeps moisture out. Slumping after wet weather is the effect, so “as a result” completes the logic.
      When the previous sentence contains “but,” the part after that word is usually what the next sentence builds on.

  - id: trn-038
    difficulty: easy
    topic: glass sponge skeletons
    passage: |-
      The skeleton of the Venus’s flower basket, a deep-sea glass sponge, interests engineers for two reasons. Its crisscrossing beams make it remarkably strong for its weight. ______ the hairlike glass fibers at its base can carry light, much as the cables used in internet networks do.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In addition,'
        correct: true
      - text: 'Therefore,'
        mistake: |-
          The strength of the beams isn’t what allows the fibers to carry light. These are two separate features of the skeleton.
      - text: 'However,'
        mistake: |-
          Beams and fibers are different parts, but the facts about them don’t conflict. Each is a reason for engineers to be interested.
      - text: 'For instance,'
        mistake: |-
          Carrying light isn’t an example of being strong. The sentence moves on to the second of the two promised reasons.
    rationale: |-
      The opening sentence promises “two reasons” that engineers care about this skeleton. The first is its strength, and the second is that its fibers carry light. “In addition” signals that another item is joining the list.
      If a writer announces a number of points, count them off as you read to see where the blank falls.

  - id: trn-039
    difficulty: hard
    topic: Chinese handscroll viewing
    passage: |-
      Laid out full length in a museum case, a Chinese handscroll suffers a kind of damage: a landscape composed to be disclosed an arm’s length at a time is surrendered at a glance. ______ centuries-old silk would soon be ruined if every visitor unrolled it. That a loss is necessary does not make it any less a loss.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Worse still,'
        mistake: |-
          Ruined silk sounds like a graver kind of “damage.” But it is the harm that the case prevents, so it can’t be a further complaint about the case.
      - text: 'To be sure,'
        correct: true
      - text: 'After all,'
        mistake: |-
          This would offer the fragile silk as support for the claim that display cases spoil the experience. Fragility is the museum’s defense against that criticism.
      - text: 'Accordingly,'
        mistake: |-
          The silk’s fragility doesn’t follow from the way the scroll is displayed. The cause runs in the other direction: museums use cases because silk is fragile.
    rationale: |-
      The writer objects that display cases destroy a scroll’s gradual unfolding. The second sentence gives the museum’s side: handling would ruin the silk. The third accepts that the loss is “necessary” but keeps the objection. “To be sure” marks such a concession.
      Two sentences can both mention harm and still be on opposite sides, so ask whose argument each one helps.

  - id: trn-040
    difficulty: easy
    topic: Carolingian minuscule
    passage: |-
      Carolingian minuscule, a style of handwriting that spread through Europe around 800 CE, had rounded letters that were simple to tell apart. Its lines were evenly spaced, its words were usually separated, and its sentences often began with clear capitals. ______ the script was easy to read.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'In short,'
        correct: true
      - text: 'Nevertheless,'
        mistake: |-
          This would mean that the script was readable in spite of its clear letters and spacing. Those features are what made it readable.
      - text: 'For example,'
        mistake: |-
          An example should be more specific than what comes before it. Here the specific details come first and the general statement comes last.
      - text: 'Meanwhile,'
        mistake: |-
          This would point to a separate event happening at the same time. The last sentence is still describing the same handwriting.
    rationale: |-
      The text lists several features: distinct letters, even lines, separated words, and clear capitals. The last sentence gathers them into one brief statement, that the script was easy to read. “In short” introduces a summary like this.
      A short, general sentence after a run of details is usually there to sum them up.

  - id: trn-041
    difficulty: medium
    topic: spaced practice
    passage: |-
      Students who cram their practice into a single evening improve quickly and tend to leave the session confident, though much of what they have learned soon fades. Those who spread the same amount of practice across several weeks, ______ often feel that they are making little progress, even as they form memories that last.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'on the other hand,'
        correct: true
      - text: 'in the same way,'
        mistake: |-
          Fading knowledge and “little progress” both sound discouraging. But the crammers feel good and forget, while the others feel bad and remember, an opposite pattern.
      - text: 'for this reason,'
        mistake: |-
          What crammers forget can’t be the cause of how a different group of students feels. The groups are being compared, and neither affects the other.
      - text: 'for instance,'
        mistake: |-
          Students who spread out their practice aren’t a subset of those who cram, so their experience can’t illustrate the first sentence.
    rationale: |-
      Each sentence describes a feeling and an outcome. Crammers feel confident but forget; students who space their practice feel stuck but remember. The groups differ on both counts, so “on the other hand” belongs in the blank.
      A transition tucked inside a sentence still connects that whole sentence to the previous one. Try reading it at the front.

  - id: trn-042
    difficulty: hard
    topic: redefining the kilogram
    passage: |-
      By the late twentieth century, measurement scientists were determined that the kilogram should cease to depend on a metal cylinder kept near Paris. ______ they leaned on the cylinder as heavily as ever, using its copies to measure Planck’s constant so exactly that the constant could, in 2019, take over as the unit’s foundation.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'To that end,'
        correct: true
      - text: 'Failing that,'
        mistake: |-
          Leaning on the cylinder looks like a fallback after defeat. But the scientists didn’t fail: this work is how they replaced the cylinder in 2019.
      - text: 'In other words,'
        mistake: |-
          The first sentence gives a goal, and the second gives the steps taken to reach it. Relying on the cylinder is no rewording of wanting to retire it.
      - text: 'By comparison,'
        mistake: |-
          Ceasing to depend and leaning heavily sound like things to compare. But there is only one group here, and its two actions are parts of a single plan.
    rationale: |-
      At first, leaning on the cylinder seems to contradict the goal of retiring it. Finish the sentence, though: the scientists used it to measure the constant that would replace it. That reliance was their method of reaching the goal, and “to that end” means “for that purpose.”
      The words right after a blank can mislead, so hold your decision until the period.

  - id: trn-043
    difficulty: easy
    topic: illusion of explanatory depth
    passage: |-
      People often think that they understand everyday objects better than they really do. In a classroom demonstration of this illusion, students first rate how well they understand a zipper. They then try to explain in writing exactly how one works. ______ they rate their understanding a second time, and most choose a lower score.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Beforehand,'
        mistake: |-
          Only the first rating comes before the writing. The second is lower because students have already struggled to explain the zipper.
      - text: 'Instead,'
        mistake: |-
          The second rating doesn’t take the place of the written explanation. Students complete both tasks, one after the other.
      - text: 'Specifically,'
        mistake: |-
          This would introduce details about the writing task. Rating their understanding again is a new step, not a part of that task.
      - text: 'Finally,'
        correct: true
    rationale: |-
      The demonstration has three steps. Students “first” give a rating, “then” write an explanation, and last of all give another rating. “Finally” introduces the closing step in a sequence.
      Transitions already in the passage are clues. After “first” and “then,” check whether the blank continues the same series of events.

  - id: trn-044
    difficulty: hard
    topic: tuned mass dampers
    passage: |-
      A tuned mass damper, the huge counterweight that steadies some skyscrapers, is no cure-all. Calibrated to a single frequency, it loses effectiveness whenever a tower’s natural rhythm drifts from that value. ______ a damper whose calibration remains flawless needs several swings to get going, by which time an earthquake’s sharpest jolt may have passed.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'By contrast,'
        mistake: |-
          A flawless calibration is the opposite of a drifting one, so you expect good news. But the well-tuned damper falls short too, which continues the criticism.
      - text: 'What is more,'
        correct: true
      - text: 'For this reason,'
        mistake: |-
          The slow start can’t be caused by drifting out of tune, because it affects even a damper whose calibration “remains flawless.”
      - text: 'More precisely,'
        mistake: |-
          The technical detail makes this look like a refinement of the point about frequency. Response time is a separate weakness, present when the frequency is exactly right.
    rationale: |-
      The opening claim is that a damper “is no cure-all.” One reason is that it can fall out of tune. The last sentence supplies an independent reason: it responds slowly even when in tune. “What is more” adds a second piece of support.
      Use the topic sentence to see what job each later sentence does. Sentences with the same job are joined by addition.

  - id: trn-045
    difficulty: medium
    topic: Rochdale Pioneers
    passage: |-
      The Rochdale Pioneers, English workers who opened a cooperative store in 1844, allowed members to invest different sums in the business. Voting power, however, attached to the person rather than to the investment. ______ a member’s say in the store’s affairs did not depend on how much money that member had put in.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Even so,'
        mistake: |-
          The last sentence contrasts with the unequal investments, but “however” has already made that turn. It agrees with the sentence directly before it.
      - text: 'Furthermore,'
        mistake: |-
          This announces a second rule, but none arrives. A member’s “say” is the voting power just mentioned, and the money is the investment.
      - text: 'That is,'
        correct: true
      - text: 'Eventually,'
        mistake: |-
          The date at the start may suggest a story unfolding over time. The last sentence describes the same voting rule, not a later development.
    rationale: |-
      The statement that voting power “attached to the person rather than to the investment” is rather abstract. The last sentence translates it: your say didn’t depend on your money. “That is” introduces this kind of plainer rewording.
      Before picking a word that adds or contrasts, ask whether the sentence has actually told you anything new.

  - id: trn-046
    difficulty: hard
    topic: giant viruses
    passage: |-
      Mimivirus sat in plain view for a decade, misfiled as a bacterium by microscopists who took it for granted that no virus could be so large. ______ giant viruses in seawater long stayed out of view altogether, discarded unexamined by oceanographers who collected only what passed through their finest filters, confident that any virus would.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          “In plain view” and “out of view” sound opposed, but the oceanographers’ oversight didn’t occur despite the microscopists’ error. Both groups missed viruses through the same assumption.
      - text: 'As a consequence,'
        mistake: |-
          The two oversights share a cause, but one didn’t produce the other. The oceanographers were misled by their own confidence, not by the misfiling of mimivirus.
      - text: 'In much the same way,'
        correct: true
      - text: 'To be specific,'
        mistake: |-
          The first sentence is already about one specific virus. The second moves to other viruses and other scientists instead of giving details about that case.
    rationale: |-
      Look past the difference between being seen and unseen. The microscopists assumed that no virus could be large. The oceanographers, “confident that any virus would” pass through a fine filter, assumed that too. Two separate groups overlooked giant viruses through the same belief.
      Two events with a common cause are parallel cases; don’t mistake either one for the cause of the other.

  - id: trn-047
    difficulty: easy
    topic: Volvox multicellularity
    passage: |-
      The green algae *Chlamydomonas* and *Volvox* are close relatives. *Chlamydomonas* lives as a single cell that must both swim and reproduce on its own. ______ *Volvox* forms a ball of up to thousands of cells, with some specializing in swimming and others in reproduction.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Similarly,'
        mistake: |-
          The algae are relatives, but these two sentences describe how they differ: one cell doing every job versus many cells dividing the work.
      - text: 'By contrast,'
        correct: true
      - text: 'For example,'
        mistake: |-
          A ball of thousands of cells can’t be an example of an organism that lives as a single cell.
      - text: 'Therefore,'
        mistake: |-
          The way one alga lives doesn’t cause the other to form a ball. The writer is just describing each of them.
    rationale: |-
      One alga is a single cell that does everything itself. The other is made of many cells that split up the jobs. The sentences highlight a difference between the two organisms, so “by contrast” fits.
      When the subject changes from one thing to another, decide whether the details given about them match or differ.

  - id: trn-048
    difficulty: medium
    topic: pop-up book engineering
    passage: |-
      A pop-up castle that pokes past the edges of the closed book sends its designer back to the cutting table. Trimming the towers will solve the problem, at some cost in grandeur. ______ the whole structure can be shifted along the central fold until it has room to lie flat, in which case nothing need be trimmed.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Afterward,'
        mistake: |-
          These can look like two steps in a repair. But trimming already solves the problem, and shifting the castle means that “nothing need be trimmed.”
      - text: 'As a result,'
        mistake: |-
          Shorter towers might seem to be what makes the shift possible. The ending rules that out, since the shift works with no trimming.
      - text: 'In particular,'
        mistake: |-
          This would introduce a particular way of trimming the towers. Moving the entire castle is a different fix that leaves them whole.
      - text: 'Alternatively,'
        correct: true
    rationale: |-
      The castle doesn’t fit, and trimming it is one solution. The last sentence describes moving it, “in which case nothing need be trimmed.” A designer would do one or the other, so the second is an alternative.
      To tell a next step from another option, ask whether the second action makes the first unnecessary.

  - id: trn-049
    difficulty: hard
    topic: surgical checklists
    passage: |-
      That an item on a surgical checklist elicits nothing the team does not already know is a poor reason to strike it, however wasteful the recitation may appear. Colleagues who have no need of introductions, ______ may be readier to point out an error once they have stated their names and so heard themselves speak.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'by contrast,'
        mistake: |-
          A benefit seems to oppose “wasteful,” but the writer says only that such items appear wasteful. Both sentences defend keeping them.
      - text: 'admittedly,'
        mistake: |-
          “No need of introductions” sounds like a point for the checklist’s critics. The sentence’s main claim, that introductions help anyway, is on the writer’s own side.
      - text: 'for instance,'
        correct: true
      - text: 'moreover,'
        mistake: |-
          The sentences agree, but the second isn’t an additional argument. Stating familiar names is one of the uninformative items that the first sentence defends in general.
    rationale: |-
      Untangle the first sentence: a checklist item can be worth keeping even if it tells no one anything new. Introductions among people who know each other are just such an item, and they have a benefit, making people readier to speak up. The second sentence is an example.
      Rewrite a sentence full of negatives as a positive claim before choosing a transition.

  - id: trn-050
    difficulty: medium
    topic: Marshallese stick charts
    passage: |-
      Marshallese navigators studied stick charts, lattices showing how islands bend ocean swells, but they did not take the charts to sea. Throughout a voyage, the navigator might lie in the canoe, comparing its rocking with the patterns he had memorized. ______ the rest of the crew would be tending the sail and bailing water around him.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Subsequently,'
        mistake: |-
          The passage moves from studying to sailing, so another stage seems likely. But the navigator’s task lasts “throughout a voyage,” and the crew works “around him” as he does it.
      - text: 'At the same time,'
        correct: true
      - text: 'In other words,'
        mistake: |-
          Tending a sail and bailing water are different jobs done by different people. They don’t restate the navigator’s work of sensing the swells.
      - text: 'For example,'
        mistake: |-
          The crew’s chores are concrete details, but they aren’t examples of comparing the canoe’s motion with patterns learned from a chart.
    rationale: |-
      The navigator attends to the swells “throughout a voyage,” and the others “would be tending” the sail “around him.” Different people are doing different jobs during the same stretch of time, so “at the same time” fits.
      Verb forms can reveal timing: “would be tending” describes an action already in progress while something else goes on.
