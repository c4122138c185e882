subskill: Words in Context
questions:
  - id: wic-076
    difficulty: hard
    topic: central bank communication
    passage: |-
      Economist Marta Sikora denies that one central bank’s unusually blunt announcement created the discord among investors that followed it. That markets had been placid for months shows, in her view, only that the discord was ______ while the bank’s statements remained vague enough for investors with irreconcilable expectations to suppose themselves equally vindicated.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'latent'
        correct: true
      - text: 'spurious'
        mistake: |-
          Spurious means false or not genuine. Calm markets might suggest that there was no real disagreement, but Sikora holds that investors’ expectations were already irreconcilable.
      - text: 'flagrant'
        mistake: |-
          Flagrant means glaringly obvious. Sikora does think that the discord existed earlier, but placid markets could hardly show that it was out in the open.
      - text: 'intractable'
        mistake: |-
          Intractable means very hard to resolve. It echoes “irreconcilable,” but the blank must explain why markets were calm, and a dispute’s stubbornness wouldn’t do that.
    rationale: |-
      Sikora denies that the announcement created the discord, so it must have existed earlier. Yet markets were calm, so it wasn’t showing. Something present but not yet visible or active is latent.
      When a text gives you two clues that seem to pull apart, such as “already there” and “no sign of it,” the right word has to satisfy both.

  - id: wic-077
    difficulty: easy
    topic: tin pest
    passage: |-
      In prolonged cold, pure tin can slowly crumble into gray powder, a change known as tin pest. Manufacturers can ______ the risk of this damage by mixing in a little antimony or bismuth. Tin that contains either element is much more likely to stay solid through a harsh winter.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'reduce'
        correct: true
      - text: 'measure'
        mistake: |-
          To measure is to find the size of something. Mixing in another element changes how likely the damage is; it doesn’t tell manufacturers how large the risk was.
      - text: 'overlook'
        mistake: |-
          To overlook is to fail to notice. Manufacturers who add an ingredient to protect their tin have noticed the risk and are acting on it.
      - text: 'increase'
        mistake: |-
          To increase is to make greater. The words “more likely” may suggest it, but what becomes more likely is staying solid, so the risk of crumbling falls.
    rationale: |-
      The last sentence says that tin with antimony or bismuth is more likely to stay solid. Adding those elements therefore makes the risk of crumbling smaller, or reduces it.
      The clue often comes after the blank, so read to the end of the text and think of your own word before you look at the choices.

  - id: wic-078
    difficulty: medium
    topic: Jikji metal type
    passage: |-
      The metal type used in 1377 to print the *Jikji*, a Korean Buddhist text, has been lost, and no detailed account of its manufacture survives. Artisans seeking to ______ the type have therefore had to work backward from the printed pages, adjusting their casting methods until their pieces leave the same slightly irregular impressions.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'replicate'
        correct: true
      - text: 'salvage'
        mistake: |-
          To salvage is to rescue something from loss or ruin. The original type is gone, and the artisans are casting new pieces, not recovering old ones.
      - text: 'refine'
        mistake: |-
          To refine is to improve through small changes. The artisans adjust their own methods, but they aim to match the old type, irregularities included, not to better it.
      - text: 'authenticate'
        mistake: |-
          To authenticate is to prove something genuine. Close study of the pages suggests this, but there is no surviving type whose genuineness could be checked.
    rationale: |-
      The artisans cast new pieces and keep adjusting until those pieces print just as the lost ones did. They are trying to replicate the type, meaning to make a close copy of it.
      Check what the verb acts on. Here its object is the lost type, so a word that describes improving the artisans’ methods won’t fit.

  - id: wic-079
    difficulty: hard
    topic: "fiction: babysitter's invented game"
    passage: |-
      The following text is from a short story.
      The boys would have deserted any game got up merely to quiet them, and so their sitter administered the laws of Lighthouse as though she had sworn to uphold them in her own childhood. Only once did she <u>betray</u> her invention. The younger boy had asked what the keeper must do in a fog, and she was a moment too long in remembering.
    stem: |-
      As used in the text, what does the word “betray” most nearly mean?
    choices:
      - text: 'Forsake'
        mistake: |-
          To forsake is to abandon. “Deserted” and “sworn” bring loyalty to mind, but the sitter never gives up the game; she only hesitates before supplying a rule.
      - text: 'Contravene'
        mistake: |-
          To contravene is to break a law or rule. She does act as the keeper of the game’s laws, but pausing over a question violates none of them.
      - text: 'Misrepresent'
        mistake: |-
          To misrepresent is to describe falsely. She does that all along by passing the game off as old, whereas the underlined action happens “only once.”
      - text: 'Expose'
        correct: true
    rationale: |-
      The sitter pretends that Lighthouse is an old game with fixed laws. When she takes too long “remembering” a rule, the pause shows that she is making it up. To betray something can mean to expose it without intending to.
      A passage may surround a word with hints of its familiar meaning. Test each choice against what the character actually does at that moment.

  - id: wic-080
    difficulty: medium
    topic: Tuvan throat singing
    passage: |-
      A listener following the whistling melody of a Tuvan throat singer might assume that the singer’s vocal folds are leaping from note to note. In fact, the low tone that the folds produce may scarcely ______ during a phrase; the tune arises as movements of the tongue and lips amplify different overtones of that one pitch.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'fluctuate'
        correct: true
      - text: 'persist'
        mistake: |-
          To persist is to continue. The low tone does continue beneath the melody, but “scarcely persist” would mean that it dies away, leaving no overtones to amplify.
      - text: 'resonate'
        mistake: |-
          To resonate is to ring out fully. The word suits a text about sound, but the listener’s mistake concerns whether the pitch changes, not how richly it rings.
      - text: 'stabilize'
        mistake: |-
          To stabilize is to become steady. A tone that scarcely stabilized would keep moving around, which is the very assumption that “In fact” corrects.
    rationale: |-
      “In fact” corrects the idea that the vocal folds leap between notes. They really stay on one pitch while the mouth shapes the tune. To fluctuate is to rise and fall, so “scarcely fluctuate” means that the tone hardly changes.
      Watch for near-negatives such as “scarcely.” They make the blank the opposite of the idea that the sentence expresses.

  - id: wic-081
    difficulty: easy
    topic: cosmic-ray muon imaging
    passage: |-
      Particles called muons constantly rain down from the upper atmosphere and can pass through thick stone and metal. By tracking them, scientists can form images of an object’s interior. The technique’s uses are remarkably ______: it has been applied to Egyptian pyramids, active volcanoes, damaged nuclear reactors, and shipping containers.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'diverse'
        correct: true
      - text: 'ancient'
        mistake: |-
          Ancient means very old. That describes the pyramids, but the blank describes the uses of a scientific technique, which include inspecting modern reactors and containers.
      - text: 'limited'
        mistake: |-
          Limited means few or narrow. A list running from monuments to volcanoes to cargo shows how much the technique can do, not how little.
      - text: 'harmful'
        mistake: |-
          Harmful means causing damage. Volcanoes and broken reactors can be dangerous, but the text never suggests that making images of them hurts anything.
    rationale: |-
      The colon introduces four uses that have little in common: pyramids, volcanoes, reactors, and shipping containers. A group made up of very different things is diverse.
      When a list follows the blank, choose a word that describes the list as a whole. A word that suits only one or two of the items is a trap.

  - id: wic-082
    difficulty: medium
    topic: transposable elements
    passage: |-
      When an ordinary gene is accidentally duplicated, the copy often ends up right beside the original, and repeated duplications produce a tight cluster. Copies of the DNA sequences called transposable elements, by contrast, tend to ______, so that descendants of a single sequence may eventually be found on every chromosome.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'converge'
        mistake: |-
          To converge is to come together. That suits the clustered copies of ordinary genes, but “by contrast” tells you that transposable elements behave differently.
      - text: 'deteriorate'
        mistake: |-
          To deteriorate is to get worse or break down. Copies can decay, but decay wouldn’t explain how they come to be on every chromosome.
      - text: 'disperse'
        correct: true
      - text: 'accumulate'
        mistake: |-
          To accumulate is to build up in number. Ordinary gene copies build up too, so this misses the contrast, which is about where the copies go.
    rationale: |-
      Ordinary gene copies stay together in a cluster. Transposable elements do the opposite and end up on every chromosome. To disperse is to spread over a wide area, which supplies both the contrast and the result.
      Name the exact point of a contrast before choosing. This one concerns location, not the number or condition of the copies.

  - id: wic-083
    difficulty: hard
    topic: "fiction: misdelivered seed catalog"
    passage: |-
      The following text is from a short story.
      The seed catalog was properly a neighbor’s, and Mr. Pappas, nine floors above the nearest soil, possessed not so much as a trowel. He had always held that a sensible man does not want what he has no room for. Even in March, when the pages on turnips had gone soft with handling, his was not a passion that he would <u>own</u>; the doorman was given to understand that the thing was useful under a teapot.
    stem: |-
      As used in the text, what does the word “own” most nearly mean?
    choices:
      - text: 'Harbor'
        mistake: |-
          To harbor a feeling is to hold it privately, which is close to the everyday sense of “own.” But the worn pages show that he does harbor this passion.
      - text: 'Avow'
        correct: true
      - text: 'Appropriate'
        mistake: |-
          To appropriate is to take for oneself what belongs to another. He has done that with the neighbor’s catalog, but the verb’s object is a passion that is already his.
      - text: 'Indulge'
        mistake: |-
          To indulge a passion is to give in to it. His principles suggest that he would refuse, yet he has pored over the turnips until the pages are soft.
    rationale: |-
      Pages “soft with handling” show that Mr. Pappas has the passion and gives in to it. What he won’t do is admit to it, so he lets the doorman think that the catalog is a mat for a teapot. Here “own” means avow, or openly acknowledge, as in “own up.”
      After a negative, eliminate every choice that names something the character actually does.

  - id: wic-084
    difficulty: hard
    topic: parking minimums
    passage: |-
      It would be unfair, planner Jonas Albrecht argues, to deride the rule requiring ample parking at every building on his town’s waterfront: it once kept cannery workers’ cars from choking the streets. Nor, being routinely waived, does it much trouble today’s builders. With the canneries long shuttered, the requirement is merely ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'onerous'
        mistake: |-
          Onerous means burdensome. That is a common complaint about parking rules, but Albrecht says that this one is routinely waived and gives builders little trouble.
      - text: 'misbegotten'
        mistake: |-
          Misbegotten means badly conceived from the start. The rule is useless now, but Albrecht defends its origins by pointing to a real problem that it solved.
      - text: 'inchoate'
        mistake: |-
          Inchoate means just beginning and not fully formed. A rarely enforced rule may seem unfinished, but this one has outlived its purpose and is far from new.
      - text: 'vestigial'
        correct: true
    rationale: |-
      Albrecht rejects two criticisms: the rule wasn’t foolish, and it isn’t a burden. It simply remains after its purpose has disappeared. Vestigial describes a leftover that has lost its original function, like the wings of a kiwi.
      When a writer says what something is not, cross out choices that restate those rejected ideas, and build your answer from the clues that remain.

  - id: wic-085
    difficulty: easy
    topic: Lina Bo Bardi's museum
    passage: |-
      Architect Lina Bo Bardi raised the main galleries of the São Paulo Museum of Art high above the street, leaving a broad public plaza underneath. The shaded space has become a place for residents to ______ ideas, offering their own views on the issues of the day and hearing their neighbors’ views in return.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'conceal'
        mistake: |-
          To conceal is to hide. The plaza is tucked beneath a building, but the residents there are stating their views openly to one another.
      - text: 'preserve'
        mistake: |-
          To preserve is to keep safe over time. Museums preserve art, but this sentence is about conversation in the plaza, not about storing anything.
      - text: 'exchange'
        correct: true
      - text: 'abandon'
        mistake: |-
          To abandon is to give up. A discussion can change someone’s mind, but the text says only that residents offer views and listen to others.
    rationale: |-
      Residents offer their own views and hear other views “in return.” Giving something and receiving something of the same kind is an exchange, so the plaza is a place to exchange ideas.
      A phrase added after a comma often spells out the action in the blank. Match your word to that phrase, not just to the general subject.

  - id: wic-086
    difficulty: medium
    topic: boredom and creativity
    passage: |-
      Stories of inventors whose best ideas arrived during tedious chores have led some people to schedule daily periods of boredom. Psychologist Grace Yao cautions those who would ______ such figures that the inventors had also spent years mastering their fields, and that adopting the idle habits without the expertise is unlikely to yield much.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'disparage'
        mistake: |-
          To disparage is to belittle. Yao sounds skeptical, but the blank describes the people she is warning, and they admire the inventors enough to copy them.
      - text: 'commemorate'
        mistake: |-
          To commemorate is to honor the memory of someone. These people schedule boredom in hopes of getting ideas themselves, not as a tribute to the inventors.
      - text: 'enlist'
        mistake: |-
          To enlist is to obtain someone’s help. The people have only heard stories about the inventors; they aren’t asking them to take part in anything.
      - text: 'emulate'
        correct: true
    rationale: |-
      The people Yao warns are “adopting the idle habits” of successful inventors in hopes of similar results. To emulate someone is to imitate that person in an effort to achieve the same success.
      In a sentence with several parties, first settle who performs the action in the blank. Here it’s the hopeful imitators, not the cautious psychologist.

  - id: wic-087
    difficulty: hard
    topic: tunnel boring machines
    passage: |-
      A tunnel boring machine typically lines the passage behind it with concrete rings narrower than its own cutting head. That some machines are left entombed should not be taken to mean that this arrangement ______ their retrieval; contractors prepared to bear the considerable trouble and expense it imposes can haul them out piecemeal.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'encumbers'
        mistake: |-
          To encumber is to hamper. The blank names something the writer denies, yet the writer admits that the arrangement does hamper retrieval by imposing trouble and expense.
      - text: 'precludes'
        correct: true
      - text: 'precipitates'
        mistake: |-
          To precipitate is to bring about suddenly. No one who saw machines left underground would conclude that the narrow lining hastens their removal, so there’s nothing to deny.
      - text: 'presupposes'
        mistake: |-
          To presuppose is to assume or require in advance. Abandoned machines wouldn’t tempt anyone to think that the design depends on their being brought back out.
    rationale: |-
      Buried machines might make you think that getting them out is impossible. The writer denies this: retrieval is difficult, but it can be done. To preclude is to make impossible, so that is the idea being rejected.
      When two choices point the same way, compare their strength. The text concedes that retrieval is hindered and denies only that it is prevented.

  - id: wic-088
    difficulty: easy
    topic: "fiction: snowed-in station passengers"
    passage: |-
      The following text is from a short story.
      By midnight the snow had buried the tracks, and thirty passengers lay dozing on the station’s benches. Then the old loudspeaker crackled. The voice was so faint that everyone had to <u>strain</u> to hear it, leaning forward, hushing the children, hardly daring to breathe.
    stem: |-
      As used in the text, what does the word “strain” most nearly mean?
    choices:
      - text: 'Filter'
        mistake: |-
          To strain soup is to filter it, or separate liquid from solids. The passengers aren’t separating anything; they are working hard to catch a faint voice.
      - text: 'Ache'
        mistake: |-
          A strained muscle aches, and station benches are uncomfortable. But the sentence describes what the passengers do in order to hear, not pain that they feel.
      - text: 'Struggle'
        correct: true
      - text: 'Pretend'
        mistake: |-
          To pretend is to put on an act. People who lean forward and hush their children really are trying to hear the announcement.
    rationale: |-
      The voice is faint, so the passengers lean forward, quiet the children, and hold their breath. All of this shows great effort. Here, to strain is to struggle, or try very hard.
      For a word with several meanings, put each choice into the sentence and keep the one that agrees with the surrounding actions.

  - id: wic-089
    difficulty: easy
    topic: Dunhuang library cave
    passage: |-
      Manuscripts found in 1900 in a sealed cave near Dunhuang, China, are now scattered among libraries worldwide. One student suspected that two fragments held in different countries came from the same scroll. Digital images allowed her to ______ her suspicion: the torn edges matched perfectly, and a sentence ran unbroken across the join.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'dismiss'
        mistake: |-
          To dismiss an idea is to reject it. She would have done that if the fragments hadn’t fit, but their edges and their writing both lined up.
      - text: 'disguise'
        mistake: |-
          To disguise is to hide something’s true nature. A suspicion can sound secretive, but the student is testing her idea and has no reason to hide it.
      - text: 'revise'
        mistake: |-
          To revise is to change. New evidence often makes scholars change their ideas, but this evidence showed that her original idea was right as it stood.
      - text: 'confirm'
        correct: true
    rationale: |-
      The student thought that the fragments belonged together. Matching edges and an unbroken sentence show that they did. To confirm a suspicion is to show that it is correct.
      When a text gives an idea followed by evidence, decide whether the evidence agrees or disagrees with the idea. That one decision often eliminates most of the choices.

  - id: wic-090
    difficulty: medium
    topic: Burle Marx's landscapes
    passage: |-
      Seen from a high window, a garden by Brazilian designer Roberto Burle Marx can look as simple as a few sweeps of paint. Visitors on the paths encounter something far more ______, as what seemed a flat patch of green resolves into interlocking layers of spiked, ribbed, and feathery leaves.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'austere'
        mistake: |-
          Austere means severely plain. That is closer to the view from the window, and “far more” sets up a contrast with that simple appearance.
      - text: 'haphazard'
        mistake: |-
          Haphazard means lacking any order. The close view has many elements, but “interlocking layers” fit together, and nothing suggests that they were carelessly arranged.
      - text: 'intricate'
        correct: true
      - text: 'expansive'
        mistake: |-
          Expansive means covering a wide area. Walking the paths reveals more detail within a single patch; it doesn’t show the garden to be any larger.
    rationale: |-
      From above, the garden looks simple. Up close, one patch turns out to contain interlocking layers of many textures. Something with many small, connected parts is intricate.
      If a text contrasts two views, find the word that describes the first one, here “simple,” and look for an opposite that also agrees with the details given for the second.

  - id: wic-091
    difficulty: hard
    topic: Champagne fairs
    passage: |-
      The medieval counts of Champagne could take no credit for their territory’s position between Flanders and Italy. Yet to regard the preeminence of its trade fairs as therefore ______ is to forget that comparably situated regions, whose rulers were less assiduous in protecting merchants and enforcing contracts, drew far less commerce.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'meritorious'
        mistake: |-
          Meritorious means deserving praise. The writer does think that the counts earned their success, but the blank names the opposing view, drawn from their deserving no credit for geography.
      - text: 'fortuitous'
        correct: true
      - text: 'illusory'
        mistake: |-
          Illusory means not real. The counts’ taking no credit for their location raises a question about why the fairs led, not about whether they really did.
      - text: 'ephemeral'
        mistake: |-
          Ephemeral means short-lived. The fairs did eventually decline, but an unearned location wouldn’t imply a brief success, and the comparison with other regions says nothing about duration.
    rationale: |-
      “Therefore” ties the blank to the first sentence: since the location was unearned, one might think that the fairs’ success was just luck, or fortuitous. The writer then objects that other regions had the same luck but lacked the counts’ policies.
      In the pattern “to regard it as X is to forget Y,” X is the view being rejected, so don’t fill it with the writer’s own opinion.

  - id: wic-092
    difficulty: hard
    topic: reverse osmosis membranes
    passage: |-
      Chlorine, though unrivaled as a cheap check on the microbes that foul desalination equipment, is ruinous to the polyamide membranes used in reverse osmosis. It hardly follows that plant operators must ______ the chemical: many apply it liberally at the seawater intake and then neutralize it just upstream of the membranes.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'countenance'
        mistake: |-
          To countenance is to tolerate or permit. Operators do permit chlorine, but the blank is the conclusion that its harmfulness seems to invite, which is to do without it.
      - text: 'counteract'
        mistake: |-
          To counteract is to cancel something’s effect. Operators do just that when they neutralize the chlorine, so their practice can’t show that counteracting it is unnecessary.
      - text: 'eschew'
        correct: true
      - text: 'espouse'
        mistake: |-
          To espouse is to adopt or support. Evidence that many operators use chlorine freely couldn’t be offered to show that they need not embrace it.
    rationale: |-
      Chlorine ruins the membranes, so you might conclude that operators have to avoid it. “It hardly follows” rejects that conclusion, and the colon shows operators using plenty of it safely. To eschew something is to avoid it deliberately.
      After a phrase like “it hardly follows,” supply the tempting but mistaken conclusion, then check that the evidence really refutes it.

  - id: wic-093
    difficulty: easy
    topic: headline curiosity gaps
    passage: |-
      A traditional news headline states a story’s main point right away. Some online headlines, by contrast, are written to ______ as little as possible. By announcing that a town made “a surprising discovery” without saying what was found, such a headline pushes curious readers to click for the answer.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'withhold'
        mistake: |-
          To withhold is to keep back. These headlines do keep facts back, but “withhold as little as possible” would mean that they tell readers nearly everything.
      - text: 'reveal'
        correct: true
      - text: 'exaggerate'
        mistake: |-
          To exaggerate is to overstate. Online headlines are known for that, but the example shows one leaving out information, not taking care to avoid overstatement.
      - text: 'earn'
        mistake: |-
          To earn is to gain through effort. These headlines are designed to win clicks, so their writers would want them to earn more, not less.
    rationale: |-
      Traditional headlines give the main point, while the example headline refuses to say what was found. Such headlines make known, or reveal, as little as they can.
      Always read your choice together with the words around the blank. Here “as little as possible” already supplies the idea of holding back, so the verb must mean to tell.

  - id: wic-094
    difficulty: medium
    topic: "fiction: goalkeeper on the bench"
    passage: |-
      The following text is from a short story.
      Three seasons as the second goalkeeper had given Inés a <u>reserve</u> that the younger players mistook for indifference. When the winning goal went in, the rest of the bench spilled shrieking onto the field. Inés, her heart pounding, folded her unused gloves and nodded once.
    stem: |-
      As used in the text, what does the word “reserve” most nearly mean?
    choices:
      - text: 'Substitute'
        mistake: |-
          In sports, a reserve is a substitute, and Inés is one. But the word here names a quality she has developed, something others could mistake for indifference.
      - text: 'Stockpile'
        mistake: |-
          A reserve can be a stockpile, or a supply saved for later. She may have unused energy, but a supply of something wouldn’t look like not caring.
      - text: 'Misgiving'
        mistake: |-
          A misgiving is a doubt, like a “reservation.” Her quiet response might look doubtful, but her pounding heart shows excitement that she is keeping to herself.
      - text: 'Restraint'
        correct: true
    rationale: |-
      Inés’s heart is pounding, yet she only folds her gloves and nods. She feels strongly but holds the feeling in, which is why others think she doesn’t care. That kind of reserve is restraint.
      A story’s setting can point you toward the wrong sense of a word. Rely on the sentence and the behavior it describes, not on the subject of sports.

  - id: wic-095
    difficulty: hard
    topic: maglev trains
    passage: |-
      Forecasters who treat the operating record of one maglev railway as a guide to that of any other are misled by the shared name. The mere absence of contact with a track hardly makes two systems less ______ when one hangs by continuously corrected magnetic attraction and the other rides on repulsion that arises only at speed.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'fungible'
        mistake: |-
          Fungible means interchangeable, which is how the forecasters see the systems. But if the systems are “hardly less” so, the quality remains, and the writer would be agreeing with them.
      - text: 'cognate'
        mistake: |-
          Cognate means related or similar in nature. The shared name suggests it, but the writer describes opposite methods in order to stress how unlike the systems remain.
      - text: 'mercurial'
        mistake: |-
          Mercurial means changing unpredictably. Continuous correction may hint at instability in one system, but the argument concerns the gap between the two, not erratic behavior in both.
      - text: 'disparate'
        correct: true
    rationale: |-
      The forecasters wrongly treat all maglev railways as alike. One system uses attraction and another repulsion, so they are fundamentally different, or disparate. Sharing one feature, floating above the track, “hardly makes” them less so.
      Untangle stacked negatives by rewriting them. “Hardly makes them less X” means “they are still X,” and then you need only ask what the writer thinks they are.

  - id: wic-096
    difficulty: medium
    topic: anchoring in estimates
    passage: |-
      Supplying a sample figure might be expected to ______ accurate estimation, since it gives people somewhere to begin. Studies of the effect known as anchoring show that it often does the reverse: even when people know that the figure was chosen at random, their answers stay too close to it.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'facilitate'
        correct: true
      - text: 'undermine'
        mistake: |-
          To undermine is to weaken. That is what the sample figure really does, but the blank gives the expectation, and the studies found “the reverse.”
      - text: 'necessitate'
        mistake: |-
          To necessitate is to make necessary. Having somewhere to begin could make a good estimate easier to reach, but it wouldn’t create a need for one.
      - text: 'simulate'
        mistake: |-
          To simulate is to imitate. It looks like “stimulate,” but a starting point is expected to help people make a real estimate, not to mimic one.
    rationale: |-
      Having “somewhere to begin” sounds helpful, and the studies show “the reverse,” that the figure pulls answers off course. So the expectation must be that it helps. To facilitate something is to make it easier.
      When a text sets an expectation against a finding, check which of the two contains the blank before you decide on a positive or negative word.

  - id: wic-097
    difficulty: easy
    topic: siphonophore colonies
    passage: |-
      Siphonophores, ocean animals that live as long chains of connected bodies, are so delicate that nets tear them apart. For years, this made complete colonies very hard to study. Cameras on underwater vehicles have helped biologists ______ the problem by letting them observe whole colonies without touching them.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'predict'
        mistake: |-
          To predict is to say what will happen beforehand. Biologists had already faced this problem for years, so there was nothing left to foresee.
      - text: 'worsen'
        mistake: |-
          To worsen is to make more serious. A vehicle might seem likely to damage fragile animals, but the cameras work without touching them at all.
      - text: 'overcome'
        correct: true
      - text: 'discover'
        mistake: |-
          To discover is to find for the first time. Cameras may lead to discoveries about the animals, but the problem of torn colonies was already well known.
    rationale: |-
      The problem was that nets destroyed the colonies. Cameras let biologists see them whole, so the difficulty no longer stands in the way. To overcome a problem is to deal with it successfully.
      A phrase beginning with “by” tells you how the action in the blank is done. Ask what that method would accomplish.

  - id: wic-098
    difficulty: medium
    topic: "fiction: cousin's boastful letters"
    passage: |-
      The following text is from a short story.
      In his letters from the capital, my cousin <u>channeled</u> our grandfather, the colonel, whom he had never met but whose memoirs he knew by heart. He did not rent a room; he “secured a position on the heights.” A job sorting parcels became “a command of some importance.”
    stem: |-
      As used in the text, what does the word “channeled” most nearly mean?
    choices:
      - text: 'Directed'
        mistake: |-
          To channel water or money is to direct it somewhere. The military language suggests giving orders, but the cousin isn’t guiding a man he never met.
      - text: 'Imitated'
        correct: true
      - text: 'Contacted'
        mistake: |-
          To contact is to get in touch with someone. Letters are a channel of communication, but the cousin is borrowing the colonel’s voice, not writing to him.
      - text: 'Praised'
        mistake: |-
          To praise is to express approval. The cousin surely admires the colonel, but the quoted phrases glorify the cousin’s own life and say nothing about his grandfather.
    rationale: |-
      The cousin knows the colonel’s memoirs by heart and describes a rented room and an ordinary job in grand military language. He is writing as the colonel would. To channel a person is to imitate or take on that person’s manner.
      When quotations follow an underlined word, treat them as demonstrations and ask what the speaker is doing in them.

  - id: wic-099
    difficulty: hard
    topic: Gregorian calendar adoption
    passage: |-
      Britain retained the Julian calendar until 1752, some 170 years after Spain and Portugal had adopted the more accurate Gregorian one. Tempting as it is to infer a ______ of informed advocates for the change, the delay attests rather to how little even well-founded and oft-repeated arguments could avail against suspicion of a papal reform.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'surfeit'
        mistake: |-
          A surfeit is an excess. “Oft-repeated arguments” shows that advocates existed, but the blank is the mistaken inference, and a long delay wouldn’t suggest too many supporters.
      - text: 'dearth'
        correct: true
      - text: 'coterie'
        mistake: |-
          A coterie is a close, exclusive group. The word suits a circle of scholars, but a failure to change wouldn’t lead anyone to infer that such a group was promoting change.
      - text: 'vindication'
        mistake: |-
          A vindication is proof that someone was right. The advocates were right, but 170 years of inaction would hardly tempt anyone to think that they had been proved so.
    rationale: |-
      “Tempting as it is” introduces a natural but wrong explanation for the delay. The writer replies that good arguments were made often and simply failed. The wrong explanation must be that hardly anyone knowledgeable was making them: a dearth, or shortage, of advocates.
      Use a writer’s correction to reconstruct the error. If the truth is “there were plenty,” the error is “there were too few.”

  - id: wic-100
    difficulty: hard
    topic: fish ladders
    passage: |-
      Few sights reassure visitors to a dam more than salmon surging past the viewing window of its fish ladder. Such spectacles can ______ the structure’s overall record, however, since neither the weaker swimmers of other species nor the many fish that never locate the entrance come before the glass.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'belie'
        correct: true
      - text: 'epitomize'
        mistake: |-
          To epitomize is to be a perfect example of something. Visitors assume that the salmon are typical, but the unseen failures make the display unrepresentative.
      - text: 'tarnish'
        mistake: |-
          To tarnish is to damage a reputation. “However” does call for something negative, but the spectacle makes the ladder look better than it is, not worse.
      - text: 'corroborate'
        mistake: |-
          To corroborate is to support with evidence. A view that leaves out every fish that fails can’t back up an account of how the ladder performs overall.
    rationale: |-
      Visitors see only the fish that succeed, so the view suggests that the ladder works better than it does. To belie something is to give a false impression of it, and these reassuring spectacles belie a poorer record.
      Knowing that the blank is negative isn’t enough. Decide whether the text describes harming something or hiding the truth about it.
