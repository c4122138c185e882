subskill: Words in Context
questions:
  - id: wic-126
    difficulty: medium
    topic: hydrangea pigment chemistry
    passage: |-
      Gardening guides often attribute the blue of hydrangeas to acidic soil. That explanation is correct as far as it goes, but a ______ account would also cover the aluminum that acidity makes available to the roots, the pigment to which the aluminum binds, and the helper molecules that stabilize the resulting color.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'contradictory'
        mistake: |-
          A contradictory account would conflict with the first one. “But” hints at opposition, yet the guides are called correct, and the new details build on their explanation.
      - text: 'conventional'
        mistake: |-
          Conventional means usual or standard. That describes the brief explanation that guides often give, not the fuller one being set against it.
      - text: 'comprehensive'
        correct: true
      - text: 'provisional'
        mistake: |-
          Provisional means temporary until something better comes along. The added chemistry is presented as settled, and including it would make the account more complete, not more tentative.
    rationale: |-
      “Correct as far as it goes” says that the usual explanation is true but incomplete. An account that would “also cover” the aluminum, the pigment, and the helper molecules leaves nothing important out, so it is comprehensive.
      When a sentence turns on “but,” work out exactly what is being contrasted. Here it is partial versus complete, not right versus wrong.

  - id: wic-127
    difficulty: hard
    topic: 'fiction: pen pals finally meet'
    passage: |-
      The following text is from a short story.
      Thirty years of letters had never once run short of matter, and Odile, waiting on the platform, saw no reason that an afternoon of talk should. Her husband, who had known several friendships to perish of an introduction, could not be so ______, though he held her umbrella and took care that nothing of this showed in his face.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'diffident'
        mistake: |-
          Diffident means lacking confidence. Doubt is in the air, but “could not be so” calls for the attitude Odile has and he lacks, and she is confident.
      - text: 'solicitous'
        mistake: |-
          Solicitous means attentive to someone’s comfort. Holding the umbrella and hiding his doubts show that he is exactly that, whereas the blank names something he can’t be.
      - text: 'sanguine'
        correct: true
      - text: 'inscrutable'
        mistake: |-
          Inscrutable means impossible to read. It suits the husband’s carefully blank face, but the word must describe Odile’s outlook, and her expectations are perfectly plain.
    rationale: |-
      Odile sees no reason that the conversation should run dry, so she expects the meeting to go well. Her husband has seen friendships end when people finally met, and he “could not be so” hopeful. Sanguine means optimistic.
      After “could not be so,” the missing word describes the other person. Settle whose attitude you are naming before you try the choices.

  - id: wic-128
    difficulty: medium
    topic: Kula ring exchange
    passage: |-
      In the Kula exchange of Papua New Guinea, islanders make long sea voyages to give shell ornaments to their partners. Because ordinary goods are bartered on the same trips, some observers have called the ceremony a mere cover for commerce. Anthropologist Mere Naivalu is ______ that interpretation, noting that the voyagers she interviewed sail even when they have nothing to barter.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'receptive to'
        mistake: |-
          To be receptive is to be open to an idea. Naivalu does mention barter, but voyages made without any barter count against the commercial interpretation.
      - text: 'skeptical of'
        correct: true
      - text: 'indifferent to'
        mistake: |-
          Indifferent means not caring either way. Naivalu doesn’t embrace the interpretation, but she cares enough about it to bring evidence against it.
      - text: 'responsible for'
        mistake: |-
          This would mean that Naivalu originated the interpretation. The text credits it to “some observers,” and her own observation makes it less believable.
    rationale: |-
      If the ceremony were just a cover for commerce, people with nothing to trade would have no reason to go. Naivalu points out that they sail anyway, so she doubts the interpretation: she is skeptical of it.
      When no transition reveals a scholar’s attitude, look at the evidence that the scholar offers and decide whether it helps or hurts the claim.

  - id: wic-129
    difficulty: easy
    topic: pack horse librarians
    passage: |-
      In the 1930s, librarians on horseback began carrying books to remote homes in the mountains of eastern Kentucky. Some families were wary of the riders at first, and winning their trust was a ______ process: it happened little by little, over the course of many visits.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'secretive'
        mistake: |-
          Secretive means hidden from others. The homes were remote, but nothing suggests that the librarians concealed their visits or their efforts to make friends.
      - text: 'hasty'
        mistake: |-
          Hasty means done in a hurry. Horses may bring speed to mind, but trust that took many visits to build came slowly.
      - text: 'pointless'
        mistake: |-
          Pointless means having no use or result. The families were wary only “at first,” so the librarians’ repeated visits did accomplish something.
      - text: 'gradual'
        correct: true
    rationale: |-
      The words after the colon describe the process: it happened “little by little, over the course of many visits.” Something that takes place in small steps over a long time is gradual.
      A colon right after the blank often introduces an explanation of the missing word, so read to the end of the sentence before you choose.

  - id: wic-130
    difficulty: medium
    topic: epistolary novels
    passage: |-
      A narrator who recalls a dangerous adventure years afterward has obviously survived it, and that knowledge can ______ a reader’s suspense. Novels told through letters avoid this difficulty. Because each letter is composed in the midst of events, its writer’s fate remains open, and any page might be the last.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'diminish'
        correct: true
      - text: 'prolong'
        mistake: |-
          To prolong is to make something last longer. Letters do that for suspense, but the blank concerns the other kind of story, in which survival is already certain.
      - text: 'disguise'
        mistake: |-
          To disguise is to hide something that is still there. Knowing that the narrator survives doesn’t conceal a reader’s suspense; it removes some of it.
      - text: 'justify'
        mistake: |-
          To justify is to give good reason for something. Danger would justify suspense, but the subject here is the knowledge that the narrator came through safely.
    rationale: |-
      The second sentence calls the effect in the blank a “difficulty,” one that novels in letters avoid by keeping the writer’s fate uncertain. If uncertainty feeds suspense, then knowing that the narrator survives must lessen, or diminish, it.
      A phrase such as “this difficulty” points backward and labels what came before. Use it to decide whether the missing word is good news or bad.

  - id: wic-131
    difficulty: hard
    topic: parrotfish sand production
    passage: |-
      Parrotfish grind coral rock as they feed and excrete it as sand. Popular accounts, seizing on figures from a few unusually productive reefs, credit the fish with building tropical beaches everywhere. Marine geologist Hery Rakoto, who has published at length on the subject and hardly thinks the animals’ contribution trivial, is more ______, attaching to each of his estimates the local conditions under which it holds.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'taciturn'
        mistake: |-
          Taciturn means inclined to say little. Rakoto does hold back from sweeping claims, but someone who publishes “at length” and spells out conditions isn’t short of words.
      - text: 'circumspect'
        correct: true
      - text: 'disparaging'
        mistake: |-
          Disparaging means belittling. You might expect the opposite of the popular praise, but he “hardly thinks” the contribution trivial, so he isn’t running the fish down.
      - text: 'categorical'
        mistake: |-
          Categorical means absolute and without conditions. It may suggest sorting reefs into categories, but it really describes the popular accounts that Rakoto differs from.
    rationale: |-
      Popular accounts leap from a few reefs to beaches everywhere. Rakoto agrees that the fish matter, but he limits each estimate to the conditions where it applies. That care to avoid overstatement makes him circumspect, or cautious.
      An interrupting clause often exists to rule out near misses. This one tells you that he is neither silent nor dismissive, leaving caution as the real contrast.

  - id: wic-132
    difficulty: hard
    topic: 'fiction: boy selling his telescope'
    passage: |-
      The following text is from a short story. Anselm is selling his telescope to a dealer.
      The dealer named a sum, articulating each syllable as a judge might. All the way from home Anselm had felt a certain disinclination, so slight that he had blamed the weight of the case. It was no more <u>pronounced</u> when he heard the price, which was fair; only when she capped the lens did he find that he could not let go of the strap.
    stem: |-
      As used in the text, what does the word “pronounced” most nearly mean?
    choices:
      - text: 'Marked'
        correct: true
      - text: 'Voiced'
        mistake: |-
          Voiced means spoken aloud, which fits the dealer’s careful syllables. But “it” is Anselm’s reluctance, and the passage traces that feeling’s strength, from “slight” to overpowering.
      - text: 'Decreed'
        mistake: |-
          Decreed means officially ordered, as when a judge pronounces a sentence. The comparison to a judge concerns the price, and a private feeling can’t be decreed.
      - text: 'Warranted'
        mistake: |-
          Warranted means justified. A fair price might leave reluctance unjustified, but “pronounced” has no such sense, and the issue is how strongly Anselm feels it.
    rationale: |-
      “It” refers to Anselm’s disinclination, or reluctance, which begins “so slight” that he misreads it. Hearing the price leaves it no stronger, and only the capping of the lens makes it overwhelming. “Pronounced” therefore means strong enough to notice, which is also a meaning of “marked.”
      Track down the pronoun first. The answer, like the underlined word, may be a familiar word in a less familiar sense.

  - id: wic-133
    difficulty: easy
    topic: decoy pricing
    passage: |-
      A theater may offer an overpriced medium popcorn simply to make the large look like a bargain. This tactic, called decoy pricing, depends on customers seeing the options side by side. The decoy must therefore be ______; if it is hidden at the bottom of the menu, no one will make the comparison.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'affordable'
        mistake: |-
          Affordable means reasonably priced. The passage is about prices, but the decoy is deliberately overpriced, and the last sentence concerns its position on the menu.
      - text: 'popular'
        mistake: |-
          Popular means liked by many. The theater wants people to buy the large size, so the decoy can work even if nobody orders it.
      - text: 'temporary'
        mistake: |-
          Temporary means lasting a short time. Many sales offers are brief, but the text says nothing about how long the decoy stays on the menu.
      - text: 'visible'
        correct: true
    rationale: |-
      The tactic depends on customers “seeing the options,” and it fails if the decoy is “hidden.” So the decoy has to be easy to see, or visible.
      Sometimes a passage shows you what goes wrong when the missing quality is absent. Find the word that describes that failure, which here is “hidden,” and look for its opposite among the choices.

  - id: wic-134
    difficulty: medium
    topic: soil liquefaction
    passage: |-
      Earthquake shaking can make loose, wet sand behave like a liquid. At one riverside site, laboratory tests indicated that the sand should liquefy easily, yet the ground had stayed firm through two strong quakes. Engineer Divya Raghavan was able to ______ these observations by showing that extracting the samples had broken delicate mineral bonds between the grains.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'replicate'
        mistake: |-
          To replicate is to repeat and get the same result. Scientists often do that, but Raghavan explained the existing observations; she didn’t produce them again.
      - text: 'anticipate'
        mistake: |-
          To anticipate is to foresee. The tests and the earthquakes had already happened by the time Raghavan worked out why they pointed in different directions.
      - text: 'reconcile'
        correct: true
      - text: 'discredit'
        mistake: |-
          To discredit is to show to be untrustworthy. The lab samples were flawed, but “these observations” also includes the firm ground, which her explanation supports.
    rationale: |-
      Two observations seem to conflict: the sand was weak in the lab but strong in the ground. Raghavan’s discovery that sampling damaged the sand explains how both could be true. To make apparently conflicting facts fit together is to reconcile them.
      Check everything that the verb acts on. “These observations” is plural, so the word has to suit both of them.

  - id: wic-135
    difficulty: hard
    topic: Song paper money
    passage: |-
      Officials in Song dynasty China understood that paper money would hold its value only if its supply was limited, and they repeatedly undertook to retire excess notes. That the currency depreciated nonetheless is thus no evidence of naivete. The demands of frontier warfare, which made each round of printing seem indispensable, tended to ______ reforms whose necessity they only increased.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'stymie'
        correct: true
      - text: 'obviate'
        mistake: |-
          To obviate is to make unnecessary. It’s close to “prevent,” but the sentence says that warfare increased the need for reform even as it got in the way.
      - text: 'precipitate'
        mistake: |-
          To precipitate is to bring about suddenly. Greater necessity might seem to trigger reform, but the sentence must explain why the currency lost value despite officials’ efforts.
      - text: 'promulgate'
        mistake: |-
          To promulgate is to announce officially. Governments do promulgate reforms, but the subject here is the demands of warfare, which kept the printing going.
    rationale: |-
      Officials knew what to do and kept trying, yet the money lost value. If ignorance wasn’t the cause, something must have blocked them. War required ever more printing, so it tended to stymie, or thwart, their reforms.
      The closing words add an irony: war made reform more necessary and less possible. Ask what the whole sentence is meant to explain before trusting the words nearest the blank.

  - id: wic-136
    difficulty: easy
    topic: Edmonia Lewis’s marbles
    passage: |-
      Edmonia Lewis’s marble sculpture *The Death of Cleopatra* drew crowds at a grand exhibition in Philadelphia in 1876 but later dropped out of sight. About a century afterward, it turned up in a far more ______ setting: a plain, ordinary storage area near Chicago that few people would have looked at twice.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'luxurious'
        mistake: |-
          Luxurious means rich and comfortable. That might describe a grand exhibition hall, but it’s the opposite of a plain place used for storage.
      - text: 'crowded'
        mistake: |-
          Crowded means full of people or things. The crowds belong to the 1876 exhibition, while the later setting is described as one that attracted little notice.
      - text: 'prestigious'
        mistake: |-
          Prestigious means highly respected. An important sculpture may deserve such a home, but an ordinary storage area has no special reputation at all.
      - text: 'unassuming'
        correct: true
    rationale: |-
      The sculpture went from “a grand exhibition” to a place that was “plain” and “ordinary.” Unassuming means modest and not likely to draw attention, which matches a storage area that few would look at twice.
      If the right word is new to you, you can still reach it. Predict a simple word, such as “humble,” and cross out the choices that clash with it.

  - id: wic-137
    difficulty: easy
    topic: biofilm quorum sensing
    passage: |-
      Many bacteria release chemical signals that let them sense how many neighbors they have. When only a few cells are present, the signal molecules are scarce. As the population grows, however, the molecules become ______, prompting the cells to work together to build a protective layer called a biofilm.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'harmless'
        mistake: |-
          Harmless means not dangerous. Bacteria may make you think of disease, but the passage compares amounts of the signal and never calls it harmful.
      - text: 'unnecessary'
        mistake: |-
          Unnecessary means not needed. The molecules are what prompts the cells to build a biofilm, so they still have an important job to do.
      - text: 'abundant'
        correct: true
      - text: 'rare'
        mistake: |-
          Rare means uncommon, much like “scarce.” That describes the molecules when cells are few, and “however” signals that the situation changes as the population grows.
    rationale: |-
      With few cells, the signal molecules are “scarce.” The word “however” tells you that the reverse is true when there are many cells, each releasing its own signals. The opposite of scarce is abundant, meaning plentiful.
      When a text describes two contrasting situations, line them up: few cells go with few molecules, and many cells go with many.

  - id: wic-138
    difficulty: medium
    topic: 'fiction: stalled elevator neighbors'
    passage: |-
      The following text is from a short story.
      By the second hour in the stalled elevator, Mrs. Winkler had set down her groceries and Mr. Banda had run out of complaints about the heat. For years she had believed that he stole her newspapers. Now, learning that he left for work an hour before they were delivered, she saw that her theory would not <u>bear</u> close examination.
    stem: |-
      As used in the text, what does the word “bear” most nearly mean?
    choices:
      - text: 'Transport'
        mistake: |-
          To bear something can mean to carry it from place to place, as with the groceries. A theory can’t carry an examination anywhere, though.
      - text: 'Withstand'
        correct: true
      - text: 'Produce'
        mistake: |-
          “Bear” means produce in phrases like “bear fruit.” Mrs. Winkler isn’t thinking about what her theory will lead to, but about whether it can survive the facts.
      - text: 'Display'
        mistake: |-
          “Bear” means display in phrases like “bear a signature.” Examination is a test applied to the theory, not a mark that the theory shows.
    rationale: |-
      Mrs. Winkler has just learned that her neighbor is already gone when the newspapers arrive. Her theory falls apart once she looks at it carefully, so it can’t hold up under, or withstand, close examination.
      Common words have many meanings. Put each choice into the sentence and keep the one that preserves the point the character has just realized.

  - id: wic-139
    difficulty: hard
    topic: mere exposure
    passage: |-
      That repeated exposure to something increases our liking for it is among psychology’s better-attested findings, but the effect has limits. In Jonas Falk’s experiments, listeners’ indifference to unfamiliar music gave way after a few hearings. Active distaste, which was no more vehemently expressed in the tenth session than in the first but also no less, appeared comparatively ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'labile'
        mistake: |-
          Labile means readily changing. That describes the indifference, which gave way quickly; “comparatively” sets the distaste apart as the attitude that didn’t move.
      - text: 'intractable'
        correct: true
      - text: 'muted'
        mistake: |-
          Muted means subdued. “No more vehemently expressed” can sound like “weakly expressed,” but the phrase compares two sessions and says only that the strength stayed the same.
      - text: 'cumulative'
        mistake: |-
          Cumulative means building up with repetition. It would be one way for the effect to have limits, but the distaste was no stronger in the tenth session.
    rationale: |-
      Untangle “no more… but also no less”: after ten sessions, the distaste was exactly where it began. Indifference gave way to repetition, while distaste resisted it. Something that stubbornly resists efforts to change it is intractable.
      Paired negatives often add up to a simple statement. Rewrite them in your own words, such as “it didn’t budge,” before you look at difficult choices.

  - id: wic-140
    difficulty: hard
    topic: geyser eruption intervals
    passage: |-
      It might be supposed that a geyser with ample connections to neighboring springs, being assured of water, would erupt on the steadiest schedule. Yet the most punctual geysers tend to be those whose plumbing is isolated. Far from being ______ regularity, then, a lack of such connections may secure it, since no neighbor can divert heat at unpredictable moments.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'conducive to'
        mistake: |-
          Conducive means helping to bring about. Isolation really does favor regularity, but “far from being” introduces the idea that the author rejects, not the one the author holds.
      - text: 'tantamount to'
        mistake: |-
          Tantamount means virtually the same as. Nobody supposed that isolation equals regularity; the expectation being overturned is that isolation would make eruptions less regular.
      - text: 'inimical to'
        correct: true
      - text: 'contingent on'
        mistake: |-
          Contingent means dependent. This would deny that a geyser’s isolation depends on its schedule, which turns cause and effect around and answers a claim no one made.
    rationale: |-
      The opening supposition is that connections help regularity, which implies that lacking them would hurt it. The author rejects that idea: isolation may actually “secure” regularity. The blank holds the rejected view, so it must mean harmful to, or inimical to.
      Count the reversals. “Far from” is one and “a lack of” is another, and missing either will send you to the opposite word.

  - id: wic-141
    difficulty: easy
    topic: ranked-choice ballots
    passage: |-
      When one city introduced ranked-choice ballots, which ask voters to list candidates in order of preference, many residents found the format strange and asked poll workers for help. Three elections later, such questions had nearly stopped. After so much practice, voters had become ______ with the system.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'impatient'
        mistake: |-
          Impatient means annoyed by delay. Annoyed voters might stop asking questions, but the text credits the change to practice and mentions no irritation.
      - text: 'obsessed'
        mistake: |-
          Obsessed means unable to stop thinking about something. Needing less help shows that voters understood the ballots, not that they were fascinated by them.
      - text: 'dissatisfied'
        mistake: |-
          Dissatisfied means unhappy. Residents found the format strange at first, but the last sentence describes a later time, when their trouble had faded.
      - text: 'familiar'
        correct: true
    rationale: |-
      At first the ballots seemed “strange,” and people needed help. After “so much practice,” they no longer did. Practice makes you know something well, and to know something well is to be familiar with it.
      In a before-and-after passage, notice which stage the blank belongs to. This one comes after the change, so it should contrast with “strange.”

  - id: wic-142
    difficulty: medium
    topic: 'fiction: young inventor’s demonstration'
    passage: |-
      The following text is from a short story. Pilar is demonstrating a walnut-cracking machine that she has built.
      She had promised the judges a pound of nuts a minute, and the next contestant was already waiting for the table. Pilar turned the crank. The gears bit, the frame trembled, and still the first shell would not <u>yield</u>. She smiled at the judges and leaned on the handle with both hands.
    stem: |-
      As used in the text, what does the word “yield” most nearly mean?
    choices:
      - text: 'Bring a profit'
        mistake: |-
          An investment or a farm can yield a return, and Pilar has promised results. But the subject is a single shell being squeezed, not a business.
      - text: 'Wait its turn'
        mistake: |-
          Drivers yield by letting others go first, and another contestant is waiting. The word describes the walnut shell, though, which has no turn to take.
      - text: 'Give way'
        correct: true
      - text: 'Admit error'
        mistake: |-
          A person who yields in an argument concedes the point. The shell’s resistance is physical, as the straining gears and trembling frame make clear.
    rationale: |-
      The machine is pressing on a walnut so hard that its frame trembles, and Pilar responds by pushing harder. The shell must be refusing to break. To yield, in this sense, is to give way under pressure.
      Identify the subject of an underlined verb. Meanings that suit crops, drivers, or debaters won’t necessarily suit a shell.

  - id: wic-143
    difficulty: hard
    topic: Remedios Varo’s machines
    passage: |-
      The contraptions in Remedios Varo’s paintings are rendered with a precision often traced to her father, an engineer. Critic Inés Galindo grants that the three canvases most often discussed bear out the connection, and she finds no fault with the prevailing readings of them. What she questions is the readiness of scholars to ______ from those works, as though so various a career could be presumed to be all of a piece.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'extrapolate'
        correct: true
      - text: 'digress'
        mistake: |-
          To digress is to wander from a subject. Galindo’s complaint is nearly the reverse: scholars lean on these three canvases too heavily instead of looking at others.
      - text: 'derogate'
        mistake: |-
          To derogate from something is to lessen its worth. A critic might object to that, but Galindo has no quarrel with what scholars say about these paintings.
      - text: 'dissociate'
        mistake: |-
          To dissociate is to separate or distance. Treating a career as “all of a piece” lumps works together, and nobody is backing away from the three canvases.
    rationale: |-
      Galindo accepts what scholars say about three paintings. She objects to assuming that a varied career is “all of a piece,” or the same throughout. So the scholars must be extending conclusions from a few known cases to the rest, which is to extrapolate.
      An “as though” clause exposes the assumption behind an action. Work backward from the assumption to the action that would require it.

  - id: wic-144
    difficulty: medium
    topic: molecular chirality and odor
    passage: |-
      The two mirror-image forms of the molecule carvone smell quite different, one like spearmint and the other like caraway. Yet many other mirror-image pairs smell identical. Chemists have cataloged hundreds of cases of each kind, but a rule that predicts which pairs the nose will distinguish remains ______: every promising candidate has run into exceptions.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'influential'
        mistake: |-
          Influential means widely affecting others’ thinking. “Promising” may suggest success, but each proposed rule has failed, so there is no working rule to have influence.
      - text: 'redundant'
        mistake: |-
          Redundant means unneeded because something else does the job. A catalog can’t predict new cases, and chemists’ repeated attempts show that they still want a rule.
      - text: 'confidential'
        mistake: |-
          Confidential means kept secret. That would imply that someone knows the rule and won’t share it, when in fact nobody has found one.
      - text: 'elusive'
        correct: true
    rationale: |-
      Chemists have plenty of data and have proposed rules, but each proposal has met with exceptions. The rule they want keeps slipping away from them, and something that is hard to find or pin down is elusive.
      Distinguish among the reasons that a thing might be unavailable. It could be hidden on purpose, unwanted, or, as here, sought without success.

  - id: wic-145
    difficulty: easy
    topic: TAZARA railway
    passage: |-
      The TAZARA railway runs for more than 1,800 kilometers between Tanzania and Zambia. On a line so long, tiny cracks inside the steel rails can easily go unnoticed. Inspectors can ______ such hidden flaws with instruments that send sound waves through the metal, revealing where repairs will be needed.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'conceal'
        mistake: |-
          To conceal is to hide. The flaws are hidden already, and the instruments are used for the opposite purpose of revealing them.
      - text: 'imitate'
        mistake: |-
          To imitate is to copy. Inspectors want to locate the cracks that exist, and making copies of them wouldn’t show where repairs are needed.
      - text: 'prevent'
        mistake: |-
          To prevent is to stop something from happening. That’s a sensible safety goal, but these cracks have already formed, and the sound waves merely reveal them.
      - text: 'detect'
        correct: true
    rationale: |-
      The problem is that the cracks “go unnoticed,” and the instruments solve it by “revealing where repairs will be needed.” To discover something that is hard to notice is to detect it.
      Match the verb to what the tool actually does in the passage. These instruments find damage, while fixing it is a separate job that comes later.

  - id: wic-146
    difficulty: medium
    topic: coalition governments
    passage: |-
      A small party in a governing coalition can often bring down the government simply by withdrawing. Why, then, do such parties so often stay after losing a policy dispute? Political scientist Samir Ismail argues that the prospect of an early election, in which voters might punish whoever caused the collapse, is enough to ______ most departures.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'deter'
        correct: true
      - text: 'hasten'
        mistake: |-
          To hasten is to speed up. An “early” election may suggest speed, but Ismail is explaining why parties stay, and fear of punishment wouldn’t hurry them out.
      - text: 'explain'
        mistake: |-
          To explain is to give the reason for something. Ismail is offering an explanation, but it accounts for parties’ remaining in coalitions, not for their departures.
      - text: 'reverse'
        mistake: |-
          To reverse is to undo something that has happened. These parties never leave in the first place, so there are no departures to undo.
    rationale: |-
      The question is why small parties stay, and Ismail’s answer is that leaving could cost them votes. A feared consequence that keeps someone from acting is said to deter the action.
      When a passage asks a question, the next sentence has to answer it. Notice that the question is about staying while the blank acts on “departures,” so the verb must work against them.

  - id: wic-147
    difficulty: hard
    topic: Trypillia megasites
    passage: |-
      Surveys of the largest Trypillia settlements, built in Ukraine some six thousand years ago, show well over a thousand houses apiece, implying populations to rival those of early cities. But a survey collapses generations of building into a single image. If, as some archaeologists suspect, few of the houses stood at any one time, then the sites’ ______ urbanism may say more about the method than about the inhabitants.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'ephemeral'
        mistake: |-
          Ephemeral means short-lived. Individual houses may have been, but this would mean that the sites really were urban for a while, which is the very thing in doubt.
      - text: 'clandestine'
        mistake: |-
          Clandestine means deliberately kept secret. The houses lie buried, but no one hid them, and the worry is that surveys make the sites look too urban.
      - text: 'incontrovertible'
        mistake: |-
          Incontrovertible means impossible to dispute. The house counts may be solid, yet the sentence is disputing the conclusion that the settlements were cities.
      - text: 'ostensible'
        correct: true
    rationale: |-
      A survey shows all the houses together, even if they were built generations apart. The sites may therefore look like cities without ever having been cities. Ostensible means apparent but not necessarily real.
      Saying that a result tells us “more about the method” than about the subject is a scholar’s way of calling it an illusion. Choose the word that questions whether the thing existed.

  - id: wic-148
    difficulty: hard
    topic: 'fiction: surveyor lost in hometown'
    passage: |-
      The following text is from a short story.
      Having mapped three provinces, Teodor had now been lost for an hour in the town where he was born. His assistant, who revered him, ventured that the streets had perhaps been moved. She had meant it as a mercy; but he was by then in a condition to hear any excuse as a charge, and he asked coldly whether she presumed to ______ his competence.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'vindicate'
        mistake: |-
          To vindicate is to clear of blame. That is what the assistant intends, but the blank gives Teodor’s version, and he hears her excuse as an accusation.
      - text: 'impugn'
        correct: true
      - text: 'arrogate'
        mistake: |-
          To arrogate is to claim for oneself without right. It suits the haughty “presumed,” but he thinks she is doubting his skill, not taking it as hers.
      - text: 'abjure'
        mistake: |-
          To abjure is to formally give up one’s own belief or claim. It sounds suitably negative, but the assistant can’t renounce an ability that belongs to someone else.
    rationale: |-
      The assistant means to be kind, but Teodor hears “any excuse as a charge,” meaning an accusation. From his point of view, she is calling his skill into question. To challenge someone’s ability or honesty in that way is to impugn it.
      In fiction, separate what one character intends from what another perceives, and then ask whose view the sentence with the blank is reporting.

  - id: wic-149
    difficulty: easy
    topic: netsuke carving
    passage: |-
      Netsuke are miniature Japanese carvings that were used to fasten small containers to a sash. Early examples came in only a few simple shapes. As demand grew, carvers began to ______ their range of subjects, adding animals, actors, vegetables, and creatures from folktales.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'expand'
        correct: true
      - text: 'restrict'
        mistake: |-
          To restrict is to limit. The early range was limited, but carvers who were “adding” subjects were moving in the opposite direction.
      - text: 'defend'
        mistake: |-
          To defend is to protect from attack. Nobody in the passage criticizes the carvers’ subjects; in fact, demand for their work was growing.
      - text: 'memorize'
        mistake: |-
          To memorize is to learn by heart. Carvers surely knew their designs well, but the sentence is about creating new ones, not remembering old ones.
    rationale: |-
      Netsuke began with “only a few simple shapes,” and then carvers started “adding” animals, actors, and more. To make a range larger is to expand it.
      A phrase that begins with an “-ing” word after a comma often shows how the main action was carried out. Here “adding” practically hands you the meaning of the missing verb.

  - id: wic-150
    difficulty: medium
    topic: antlion pits
    passage: |-
      An antlion larva traps ants in a cone-shaped pit that it digs in sand. A steeper pit would be harder to escape, but dry sand slumps once its slope passes a certain angle. The properties of the material thus ______ the trap’s design, however strong or industrious the larva may be.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'obscure'
        mistake: |-
          To obscure is to hide from view. Traps are often hidden, but the passage discusses how steep the pit can be, not whether ants can see it.
      - text: 'constrain'
        correct: true
      - text: 'enhance'
        mistake: |-
          To enhance is to improve. Loose sand may help catch ants, but the property described here keeps the larva from digging a better, steeper pit.
      - text: 'reflect'
        mistake: |-
          To reflect is to show the influence of something. This reverses the relationship: the design reflects the sand’s properties, which exist before any pit is dug.
    rationale: |-
      A steeper pit would work better, but the sand won’t hold beyond a certain angle, no matter how hard the larva works. The material sets a limit on the design, and to set limits on something is to constrain it.
      “Thus” tells you that the sentence sums up the one before. State that earlier point simply, and then find the verb that matches it.
