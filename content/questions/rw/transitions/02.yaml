subskill: Transitions
questions:
  - id: trn-026
    difficulty: hard
    topic: Mapungubwe gold
    passage: |-
      That gold left thirteenth-century Mapungubwe, in southern Africa, for Indian Ocean markets is not in dispute, but the metal can hardly have been valued there solely for what it would buy. ______ one must suppose that the artisans who fashioned it into a scepter and a rhinoceros for the hilltop graves were honoring the dead with nothing more than unspent currency.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Otherwise,'
        correct: true
      - text: 'Instead,'
        mistake: |-
          After a denial, you expect the view that replaces it. But gold as mere “unspent currency” is the very view that was denied, not its replacement.
      - text: 'Accordingly,'
        mistake: |-
          “One must suppose” sounds like a conclusion. If gold meant more than what it would buy, though, it can’t follow that the grave goods were only currency.
      - text: 'Indeed,'
        mistake: |-
          The scepter and rhinoceros could support the writer’s claim, but the sentence as worded calls them “nothing more than” money, which contradicts that claim instead of strengthening it.
    rationale: |-
      The writer claims that gold was more than money at Mapungubwe. The second sentence describes gold as nothing but money, so it can’t be the writer’s own belief. It is the implausible thing that you would have to believe if the claim were false, and “otherwise” means “if that weren’t so.”
      Writers sometimes defend a claim by spelling out where denying it would lead.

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
      A snowflake’s six arms match not because any signal passes among them but because each registers, with exquisite sensitivity, every temperature and humidity that it meets. ______ crystals that were indistinguishable when they formed in a cloud reach the ground bearing little resemblance to one another, no two having tumbled through quite the same succession of conditions.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'On the contrary,'
        mistake: |-
          Matching arms and mismatched crystals sound opposed, but this phrase would reject the explanation just given. The second sentence relies on that explanation.
      - text: 'In spite of this,'
        mistake: |-
          The crystals don’t diverge in spite of their sensitivity to the air. That sensitivity is exactly why different paths leave them with different shapes.
      - text: 'By the same logic,'
        correct: true
      - text: 'To illustrate,'
        mistake: |-
          An illustration would show the arms of one flake growing alike. This sentence turns to a different fact, that separate flakes grow unalike.
    rationale: |-
      Arms match because shape records conditions, and all six arms meet the same conditions. Separate crystals differ because shape records conditions, and no two meet the same ones. The outcomes are opposite, but one principle explains both, so “by the same logic” fits.
      Before choosing a contrast for opposite results, compare the reasons given for them.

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
      A monopolist prizes in a crop much that an ordinary grower would deplore, and the Dutch East India Company could scarcely have improved on nutmeg. The tree was cultivated almost nowhere beyond the tiny Banda Islands. ______ its seeds soon lose the power to sprout, and any that survived being carried abroad would repay their planter with years of barrenness.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Better still,'
        correct: true
      - text: 'Granted,'
        mistake: |-
          Perishable seeds sound like a drawback to be conceded. For a company guarding a monopoly, they are an advantage, since they frustrate anyone trying to start a rival plantation.
      - text: 'Consequently,'
        mistake: |-
          This reverses any link between the facts. Short-lived seeds might help explain a narrow range, but a narrow range isn’t what makes the seeds short-lived.
      - text: 'By contrast,'
        mistake: |-
          The text moves from the islands to places abroad, but both facts point the same way: nutmeg was hard for anyone else to grow.
    rationale: |-
      The opening tells you whose standard to apply: a monopolist likes what growers hate. A tiny range made nutmeg easy to control. Perishable seeds and slow-bearing trees made it hard for rivals to grow elsewhere, a second advantage for the company. “Better still” adds a further benefit.
      Decide whether a fact is good or bad from the passage’s point of view, not from its gloomy wording.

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
      A payment to an upstream landowner benefits a city’s water supply only if it averts the clearing of forest, yet the offer of a flat fee is most eagerly taken up by owners who would sacrifice nothing in honoring its terms. A program’s readiest successes in recruitment, ______ are its emptiest as conservation.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'however,'
        mistake: |-
          The move from “successes” to “emptiest” is a contrast inside the sentence. The same tension was already expressed by “yet,” so the two sentences agree.
      - text: 'moreover,'
        mistake: |-
          This would introduce a second flaw in such programs. Owners who sacrifice nothing were never going to clear their land, so this is the first flaw again.
      - text: 'in other words,'
        correct: true
      - text: 'for instance,'
        mistake: |-
          “A program” may look like a particular case, but none is named or described. The sentence is just as general as the one before it.
    rationale: |-
      Decode the first sentence. Owners who “would sacrifice nothing” never meant to clear their forests, so paying them averts nothing, and they are the quickest to sign up. The second sentence says just that: the easiest recruits do the least for conservation. It is a restatement.
      A paraphrase may share almost no words with its original. Translate both sentences into plain language and compare them.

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
      Popular accounts credit the tuned mass damper, a huge counterweight hung in some skyscrapers, with averting collapse, though such towers are generally designed to withstand the fiercest winds unaided. ______ the loss of its damper would render a tower’s upper floors intolerable in a gale, subjecting the occupants to a nauseating sway well within the tolerance of the steel.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Worse still,'
        mistake: |-
          “Intolerable” sounds like an escalation, but queasy occupants are a much smaller matter than collapse, and the previous clause was reassuring, not a first piece of bad news.
      - text: 'At worst,'
        correct: true
      - text: 'Accordingly,'
        mistake: |-
          Harm from losing the damper might seem to follow from the popular view. But the writer has undercut that view, and a tower’s strength doesn’t cause its occupants’ discomfort.
      - text: 'On the contrary,'
        mistake: |-
          This would deny that the towers can withstand wind unaided. The sway is “well within the tolerance of the steel,” which confirms that they can.
    rationale: |-
      The writer rejects the idea that a tower would collapse without its damper. The second sentence sounds alarming, but it describes only discomfort; the steel is fine. It names the most harm that could really occur, far short of collapse, and “at worst” sets such an upper limit.
      Measure a dramatic statement against the claim before it. It may be scaling that claim down.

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
      Giant viruses, some larger than bacteria, abound in seawater, but virologists long prepared their samples by discarding whatever a bacteria-proof filter retained, building into their method an assumption about size that they ought to have been testing. ______ that assumption, false though it was, emerged from survey after survey with its record unblemished.
    stem: |-
      Which choice completes the text with the most logical transition?
    choices:
      - text: 'Nevertheless,'
        mistake: |-
          A false idea’s survival seems to call for contrast, but “false though it was” already handles that. The assumption survived because of the filtering, not in spite of it.
      - text: 'Admittedly,'
        mistake: |-
          This would concede that the surveys count in the assumption’s favor. They don’t: surveys that discard every large virus merely show the flaw that the writer is describing.
      - text: 'Predictably,'
        correct: true
      - text: 'Similarly,'
        mistake: |-
          Both sentences concern the same assumption and the same sampling. The spotless record is the outcome of that method, not a second case resembling it.
    rationale: |-
      The unstated assumption is that all viruses are tiny. Virologists threw away everything large before looking, so their surveys could never find a counterexample. The assumption’s perfect record is just what that method would be expected to produce, and “predictably” says so.
      When an outcome seems surprising, check whether the previous sentence has described something that made it inevitable.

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
