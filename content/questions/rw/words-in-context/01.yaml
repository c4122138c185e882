subskill: Words in Context
questions:
  - id: wic-001
    difficulty: easy
    topic: Hanseatic League
    passage: |-
      Herring was among the most valuable goods traded by the Hanseatic League, a medieval network of northern European merchants. Because the fish spoils quickly once caught, the merchants needed large amounts of salt to ______ it. Properly salted and packed in barrels, herring could last through months of travel.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'purchase'
        mistake: |-
          To purchase is to buy. Merchants do plenty of buying, but this salt goes into the barrels with the fish; it isn’t used as payment.
      - text: 'flavor'
        mistake: |-
          To flavor food is to give it taste, which is what salt does at your table. The merchants’ problem was spoilage, though, and better taste wouldn’t solve that.
      - text: 'replace'
        mistake: |-
          To replace something is to put another thing in its place. Salt didn’t take the place of herring, since the two traveled together in the same barrels.
      - text: 'preserve'
        correct: true
    rationale: |-
      The word “because” introduces a problem: herring spoils quickly. The last sentence gives the result of salting it: the fish could last for months. So the salt was there to preserve the herring, or keep it from going bad.
      When a text gives you a problem and an outcome, choose the word that gets from one to the other.

  - id: wic-002
    difficulty: medium
    topic: glacier surges
    passage: |-
      A surging glacier may creep along for decades and then abruptly flow ten or more times faster, sometimes damming a river and putting villages at risk of floods. Such surges are beyond human control, but scientists may be able to ______ them, since satellites can detect the buildup of ice that often comes first.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'counteract'
        mistake: |-
          To counteract something is to work against it and reduce its force. Villagers would welcome that, but surges are “beyond human control,” and satellites merely observe.
      - text: 'reconstruct'
        mistake: |-
          To reconstruct an event is to piece it together afterward. The text stresses a sign that “comes first,” so the scientists are looking ahead to surges that haven’t happened.
      - text: 'withstand'
        mistake: |-
          To withstand something is to endure it unharmed. The villages face the danger, not the scientists, and detecting ice from orbit makes nothing sturdier.
      - text: 'anticipate'
        correct: true
    rationale: |-
      The reason after “since” tells you what scientists can do: detect a buildup of ice that comes before a surge. Seeing an early sign would let them anticipate the surge, or know that it is coming, even though they can’t control it.
      Watch for time clues such as “comes first.” They separate words about the future from words about the past.

  - id: wic-003
    difficulty: hard
    topic: 'fiction: piano tuner’s last appointment'
    passage: |-
      The following text is from a short story.
      The Ainsley girl was practicing when the tuner arrived for the last appointment of his career. She had never asked for finery, and she cared little for applause. Nor did her playing <u>want</u> feeling, whatever her teacher might say. Listening from the hall, he thought that there was enough in those eight bars to furnish an opera, if only someone would teach the child to count.
    stem: |-
      As used in the text, what does the word “want” most nearly mean?
    choices:
      - text: 'Lack'
        correct: true
      - text: 'Covet'
        mistake: |-
          To covet is to desire greatly. The previous sentence lists things the girl doesn’t desire, but the subject shifts to her playing, and “enough” shows that the issue is quantity.
      - text: 'Summon'
        mistake: |-
          To summon is to call forth, as in “you’re wanted downstairs.” Saying that her playing called forth no feeling contradicts the tuner, who hears an opera’s worth.
      - text: 'Favor'
        mistake: |-
          To favor is to prefer. That would make her a player who puts other things ahead of emotion, yet she has emotion to spare and neglects her counting.
    rationale: |-
      The tuner hears enough feeling in eight bars “to furnish an opera.” So the negative sentence “Nor did her playing want feeling” must mean that it was not short of feeling. Here “want” has its older sense, lack.
      When a very common word is underlined, cover it and work out the meaning from what follows, taking care with negatives such as “nor.”

  - id: wic-004
    difficulty: hard
    topic: ferrofluids explained
    passage: |-
      A pool of ferrofluid bristles with evenly spaced spikes when a strong magnetic field is applied and lies flat again when it is withdrawn. Onlookers often suppose that the liquid is tracing some hidden lattice of force. Yet a perfectly uniform field raises the same array, at intervals set by the liquid’s density and surface tension. Indispensable though the field is, then, it need not in any way ______ the pattern.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'precipitate'
        mistake: |-
          To precipitate is to trigger. The liquid sets the spacing, but the spikes appear only when the field is applied, so triggering them is something the field must do.
      - text: 'belie'
        mistake: |-
          To belie is to give a false impression of. Onlookers are misled, but they assume that field and pattern match, so the correction has to deny a likeness, not a mismatch.
      - text: 'prefigure'
        correct: true
      - text: 'perpetuate'
        mistake: |-
          To perpetuate is to keep something going. The pool lies flat once the field is withdrawn, so the pattern does depend on the field in order to last.
    rationale: |-
      The field both starts the spikes and keeps them standing, so the blank denies something else. Onlookers think that the pattern already exists in the field as a “hidden lattice.” A uniform field has no such lattice, so the field need not prefigure the pattern, or show its form in advance.
      When a conclusion denies something, match it to the mistaken belief and leave the conceded facts standing.

  - id: wic-005
    difficulty: easy
    topic: bronze medalist satisfaction
    passage: |-
      Delighted to have won a bronze medal at her first national meet, swimmer Lina Jaber felt no envy toward the two athletes who had finished ahead of her. In fact, she had come to ______ them: in interviews, she praised their discipline and called them the finest competitors she knew.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'resent'
        mistake: |-
          To resent people is to feel bitter toward them. Someone who lost a race might, but Jaber is delighted with her medal and feels “no envy.”
      - text: 'admire'
        correct: true
      - text: 'doubt'
        mistake: |-
          To doubt athletes is to be unsure of their ability or honesty. Calling these two the finest competitors she knows shows that Jaber has no such uncertainty.
      - text: 'advise'
        mistake: |-
          To advise people is to tell them what they should do. That sounds friendly, but Jaber offers compliments in her interviews and makes no suggestions.
    rationale: |-
      After the colon, Jaber praises her rivals’ discipline and calls them the finest competitors she knows. A person who talks that way admires them, meaning that she looks up to them with respect.
      When a text shows you what someone says or does, name the feeling behind it yourself before you read the choices.

  - id: wic-006
    difficulty: medium
    topic: stop-motion replacement faces
    passage: |-
      To change a puppet’s expression, stop-motion animators may swap in a different 3D-printed face for each frame of film. The faces in a set can number in the thousands, and their coloring must be ______. Whether a character is lifelike or bright green, any shift in tint between frames will register as a distracting flicker.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'naturalistic'
        mistake: |-
          Naturalistic means true to life. It seems a sensible goal for a face, but the requirement applies even to a character who is bright green.
      - text: 'subdued'
        mistake: |-
          Subdued colors are soft and muted. You may link them with avoiding distraction, yet the flicker comes from differences between faces, and bright colors are allowed.
      - text: 'homogeneous'
        correct: true
      - text: 'adaptable'
        mistake: |-
          Adaptable means able to change as needed. The puppet’s expression has to change, but a change in its coloring is the very thing that animators must avoid.
    rationale: |-
      The final sentence says what goes wrong: any shift in tint from one face to the next causes a flicker. To prevent that, the coloring has to be homogeneous, or the same throughout the set.
      If the blank states a requirement, find the failure that the requirement prevents. The answer will be the opposite of that failure’s cause.

  - id: wic-007
    difficulty: hard
    topic: 'poem: pencil worn short'
    passage: |-
      The following text is from a poem.
      > My mother’s pencil, whittled to an inch,
      > Tells nothing of the debts it reckoned up,
      > Explains no silence, and accuses none.
      > And yet her thrift, her dread of wasted space,
      > <u>Inform</u> the very lines I write with it,
      > Which crowd the margin, lean and closely set,
      > And give no stranger cause to think of her,
      > And use no second word where one will do.
    stem: |-
      As used in the text, what does the word “inform” most nearly mean?
    choices:
      - text: 'Permeate'
        correct: true
      - text: 'Apprise'
        mistake: |-
          To apprise is to notify, the everyday sense of “inform,” and “tells nothing” nudges you toward it. Written lines, however, cannot be given news.
      - text: 'Incriminate'
        mistake: |-
          To incriminate is to make someone appear guilty, as when a witness informs on a suspect. “Accuses” suggests this, but the speaker’s lines are charged with no wrongdoing.
      - text: 'Elucidate'
        mistake: |-
          To elucidate is to make something clear. The mother’s thrift affects how the lines are written; it doesn’t clarify their meaning, and readers wouldn’t even think of her.
    rationale: |-
      Look at what the speaker’s lines are like: crowded, lean, sparing of words. Those are the mother’s qualities, thrift and a dread of waste, showing up all through the writing. Her habits permeate the lines, spreading through them and giving them their character.
      In a poem, first find the verb’s subject and object. Then ask what the one could really do to the other.

  - id: wic-008
    difficulty: easy
    topic: Berlin airlift
    passage: |-
      In 1948, the Soviet Union closed the roads, railways, and canals leading to West Berlin in order to ______ the delivery of supplies. The United States and Britain got around these obstacles by using airplanes, which carried food and coal to the city for more than a year.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'hasten'
        mistake: |-
          To hasten is to speed up. The airplanes may bring speed to mind, but the blank gives the purpose of closing routes, which slows deliveries down.
      - text: 'impede'
        correct: true
      - text: 'finance'
        mistake: |-
          To finance something is to pay for it. Supplying a city is expensive, but shutting its roads and canals provides no money for the job.
      - text: 'conceal'
        mistake: |-
          To conceal is to hide. Secrecy may sound right for a conflict between nations, but the closures were “obstacles” that stopped shipments instead of keeping them out of sight.
    rationale: |-
      Closing roads, railways, and canals makes it hard to bring anything into a city, and the next sentence calls the closures “obstacles.” Their purpose was to impede, or block, the delivery of supplies.
      A phrase such as “these obstacles” points backward and renames what came before, so use it to check your answer.

  - id: wic-009
    difficulty: easy
    topic: Hopkins’s sprung rhythm
    passage: |-
      Many Victorian poets were ______ in their handling of rhythm, keeping safely to patterns that readers already knew. Gerard Manley Hopkins, by contrast, took risks. In what he called “sprung rhythm,” he packed stressed syllables together and let the number of unstressed ones vary freely.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'cautious'
        correct: true
      - text: 'inventive'
        mistake: |-
          Inventive means good at creating new things. That describes Hopkins, while the blank describes the other poets, who stayed with patterns that were already familiar.
      - text: 'careless'
        mistake: |-
          Careless means paying too little attention. The other poets may have been unadventurous, but following established patterns doesn’t suggest that their work was sloppy.
      - text: 'secretive'
        mistake: |-
          Secretive people hide what they are doing. These poets used rhythms that “readers already knew,” so there was nothing hidden about their methods.
    rationale: |-
      The poets in the first sentence kept “safely” to familiar patterns, and they are contrasted with Hopkins, who “took risks.” People who avoid risks are cautious.
      When a text compares two sides, check which side the blank belongs to. One wrong choice will often be a perfect description of the other side.

  - id: wic-010
    difficulty: medium
    topic: college application fee waivers
    passage: |-
      Admissions director Naledi Khumalo’s case for waiving application fees is essentially ______. Whereas colleagues who share her goal appeal to ideals of fairness, Khumalo points out that the fees bring in barely more than they cost to collect and that dropping them would help the college fill its empty seats.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'pragmatic'
        correct: true
      - text: 'altruistic'
        mistake: |-
          Altruistic means unselfishly concerned for others. Waiving fees sounds generous, but Khumalo’s reasons are about what the college itself stands to gain.
      - text: 'derivative'
        mistake: |-
          A derivative argument is copied from someone else’s. Khumalo shares her colleagues’ goal, but “whereas” shows that her reasoning is different from theirs.
      - text: 'conciliatory'
        mistake: |-
          Conciliatory means intended to soothe an opponent. Her colleagues already want what she wants, and the text mentions no quarrel that she is trying to calm.
    rationale: |-
      “Whereas” sets Khumalo’s argument against one based on ideals. Her own points concern collection costs and empty seats. An argument built on practical results instead of principles is pragmatic.
      Notice exactly what the blank describes. Here it is her case for the policy, so judge the reasons she gives and set aside how the policy itself sounds.

  - id: wic-011
    difficulty: hard
    topic: desert varnish
    passage: |-
      Desert varnish, the dark, manganese-rich film that coats rocks in arid regions, has hardly suffered from neglect: naturalists have been sampling it since the 1800s. The problem of its origin, however, has proved remarkably ______. Successive generations of instruments, each expected to decide between microbial and purely chemical accounts, have instead furnished both camps with fresh arguments.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'tractable'
        mistake: |-
          A tractable problem is easily handled. Better instruments were expected to make this one so, but “instead” tells you that they failed to settle it.
      - text: 'evanescent'
        mistake: |-
          Evanescent means quickly fading away. It’s easy to confuse with “elusive,” but a problem that has outlasted generations of instruments is anything but short-lived.
      - text: 'inconsequential'
        mistake: |-
          Inconsequential means unimportant. “However” might seem to contrast attention with unimportance, but the last sentence shows that the question is unresolved, not that its answer doesn’t matter.
      - text: 'recalcitrant'
        correct: true
    rationale: |-
      The varnish has had plenty of study, yet each new instrument has left both explanations standing. A problem that holds out against repeated efforts is recalcitrant, or stubbornly resistant. The word often describes people, but it applies to problems too.
      When no phrase defines the blank, sum up the evidence in plain words, such as “it won’t be solved,” and match that.

  - id: wic-012
    difficulty: hard
    topic: Foucault pendulum
    passage: |-
      Léon Foucault’s pendulum, whose slowly turning swing drew crowds to the Panthéon in 1851, is justly celebrated, historian Ewa Lindqvist maintains, but often for the wrong reason. She disputes neither the soundness of the demonstration nor its power to make Earth’s rotation vivid to the untrained. Accounts that treat its importance as chiefly ______, however, are obliged to people the academies of the day with holdouts of a kind that had died out generations earlier.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'didactic'
        mistake: |-
          Didactic means intended to teach. That is close to what Lindqvist herself values in the pendulum, and teaching a crowd wouldn’t require any holdouts among the experts.
      - text: 'probative'
        correct: true
      - text: 'emblematic'
        mistake: |-
          Emblematic means symbolic. The pendulum did become a famous symbol, but it could stand for an accepted truth even if no scholar remained to be convinced.
      - text: 'conjectural'
        mistake: |-
          Conjectural means based on guesswork. The holdouts are imaginary, but the blank gives a reason for celebrating the pendulum, and its admirers don’t regard its importance as a guess.
    rationale: |-
      The blank names the “wrong reason” for celebrating the pendulum. Accounts that give this reason must invent “holdouts,” experts who still denied that Earth rotates. Doubters are needed only if the pendulum mattered mainly for proving the point. Probative means serving as proof.
      When a writer says that a view forces you to assume something false, ask which view would need that assumption.

  - id: wic-013
    difficulty: easy
    topic: ideophones research
    passage: |-
      Ideophones are words that vividly suggest a sound, sight, or feeling, such as the Japanese *kirakira* (“glittering”). Believing these words too playful to be worth studying, Western linguists once tended to ______ them. Today, however, ideophones receive a great deal of attention and are the subject of entire books.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'collect'
        mistake: |-
          To collect words is to gather and record them. Linguists often do that, but they wouldn’t gather words that they considered not worth studying.
      - text: 'ignore'
        correct: true
      - text: 'imitate'
        mistake: |-
          To imitate is to copy. Some ideophones imitate sounds, but the blank tells what linguists did, and nothing suggests that they copied these words.
      - text: 'examine'
        mistake: |-
          To examine is to look at closely. That is what linguists do today, and “however” signals that they used to do the opposite.
    rationale: |-
      Two clues agree. Linguists thought that ideophones weren’t worth studying, and that past attitude is contrasted with the “great deal of attention” the words get now. So linguists used to ignore them, or pay them no attention.
      A pair such as “once” and “today” usually marks a change. Reverse the half you know to fill in the other half.

  - id: wic-014
    difficulty: medium
    topic: 'fiction: debate partner’s silence'
    passage: |-
      The following text is from a short story.
      Dinh was supposed to deliver our rebuttal, but he only stared at the judges, elegant and silent in his new blazer. Our opponents had been so polished. I had thirty seconds, three smudged note cards, and half a statistic with which to <u>fashion</u> a reply.
    stem: |-
      As used in the text, what does the word “fashion” most nearly mean?
    choices:
      - text: 'Popularize'
        mistake: |-
          To popularize something is to make it widely liked, as fashions are. The narrator isn’t starting a trend and doesn’t yet have a reply to spread.
      - text: 'Embellish'
        mistake: |-
          To embellish is to add decoration. “Elegant” and “polished” point that way, but they describe other people, and the narrator has no existing reply to dress up.
      - text: 'Construct'
        correct: true
      - text: 'Rehearse'
        mistake: |-
          To rehearse is to practice something already prepared. Debaters do rehearse with note cards, but this speech was Dinh’s job, and the narrator must make one from scraps.
    rationale: |-
      Dinh has frozen, so the team has no reply. The narrator lists a few poor materials, some cards and half a statistic, “with which” to produce one. To fashion something is to construct it from what you have.
      Nearby details about clothing are bait for the word’s familiar meaning. Trust the sentence that the word is actually in.

  - id: wic-015
    difficulty: hard
    topic: concerto cadenzas
    passage: |-
      In Mozart’s day, a concerto’s cadenza was an occasion for the soloist to improvise. Reviewing one pianist’s revival of the practice, critic Ilse Zupan finds no fault with his technique and concedes that his inventions were faithful to the period. If she nonetheless judges the cadenzas ______, it is because he seemed to regard each as a toll to be paid before the orchestra could resume.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'anachronistic'
        mistake: |-
          Anachronistic means belonging to the wrong era. That’s a natural worry about a revival, but Zupan grants that the improvisations were “faithful to the period.”
      - text: 'ostentatious'
        mistake: |-
          Ostentatious means showy, a common complaint about solos. A player who treats his solo as a toll is trying to get past it, however, not to impress anyone.
      - text: 'perfunctory'
        correct: true
      - text: 'maladroit'
        mistake: |-
          Maladroit means clumsy. It supplies the criticism that “nonetheless” calls for, but Zupan has no complaint about the pianist’s technique; she objects to his attitude.
    rationale: |-
      Zupan approves of the pianist’s skill and style, so her complaint lies elsewhere. He treated each cadenza like a toll, something you pay only because you must in order to move on. Work done merely as a duty, without real interest, is perfunctory.
      When several choices are negative, use the text’s concessions to rule out faults, then translate any comparison into literal terms.

  - id: wic-016
    difficulty: medium
    topic: double-entry bookkeeping origins
    passage: |-
      Double-entry bookkeeping, which took shape in late medieval Italy, records every transaction twice, so mismatched totals signal an error. The totals don’t reveal where the error lies, though. A merchant whose books failed to balance had to ______ the entries, since one miscopied digit on any page might be to blame.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'scrutinize'
        correct: true
      - text: 'duplicate'
        mistake: |-
          To duplicate is to copy, which echoes “records every transaction twice.” Making another copy of faulty entries would just carry the wrong digit along.
      - text: 'consolidate'
        mistake: |-
          To consolidate is to combine into one. The totals already combine the entries, and the text says that totals can’t show where an error is.
      - text: 'disregard'
        mistake: |-
          To disregard is to pay no attention to. A merchant might distrust unbalanced books, but the error is hidden among the entries and can be found nowhere else.
    rationale: |-
      The merchant knows that an error exists but not where, and it could be as small as one digit on any page. Finding it would require him to scrutinize the entries, or examine them very closely.
      Work out what the person in the text needs to accomplish, then ask of each verb whether it would accomplish that.

  - id: wic-017
    difficulty: easy
    topic: Tiktaalik fins
    passage: |-
      From the outside, the front fins of *Tiktaalik*, which lived about 375 million years ago, might have looked ______, much like those of countless other fish. The bones inside were highly unusual, however: they formed a simple wrist that may have helped the animal prop itself up in shallow water.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'remarkable'
        mistake: |-
          Remarkable means striking or worthy of notice. That suits the bones inside the fins, but the blank describes the outside, which resembled that of other fish.
      - text: 'damaged'
        mistake: |-
          Damaged means harmed or broken. Fossils often are, but the sentence compares the living animal’s fins with those of other fish and mentions no injury.
      - text: 'powerful'
        mistake: |-
          Powerful means strong. Propping up a body takes strength, but that detail concerns the hidden bones, and “powerful” makes no contrast with “highly unusual.”
      - text: 'ordinary'
        correct: true
    rationale: |-
      The fins looked “much like those of countless other fish,” and “however” contrasts that appearance with the “highly unusual” bones inside. Both clues lead to “ordinary,” which means common or not special.
      When you spot a contrast word, find the description on its other side. The opposite of that description is a good prediction for the blank.

  - id: wic-018
    difficulty: medium
    topic: neighborhood third places
    passage: |-
      Cafés, barbershops, and other neighborhood gathering spots are known as “third places.” Urban planner Wanjiru Njoroge argues that they ______ the home and the workplace. Those two settings meet most of a person’s social needs, she observes, and third places supply the one thing still missing: company that comes without obligations.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'replicate'
        mistake: |-
          To replicate is to copy exactly. All three settings are social, but third places matter to Njoroge because they offer something that the other two don’t.
      - text: 'complement'
        correct: true
      - text: 'overshadow'
        mistake: |-
          To overshadow something is to make it seem less important. Njoroge values third places, yet she still credits home and work with meeting “most” social needs.
      - text: 'undermine'
        mistake: |-
          To undermine is to weaken. An escape from obligations might sound like a threat to family or work, but Njoroge describes no harm to either one.
    rationale: |-
      Home and work meet most social needs, and third places supply “the one thing still missing.” Something that completes another thing by adding what it lacks complements it.
      If the blank links two things, state their relationship first. Are they alike, in competition, or parts of a whole? Then pick the verb that names that relationship.

  - id: wic-019
    difficulty: hard
    topic: 'fiction: choir’s tone-deaf benefactor'
    passage: |-
      The following text is from a short story.
      Mr. Szabo, who could not carry a tune, had paid for the choir’s robes, its organ, and its roof, asking only to stand among the tenors. Such munificence might have been expected to ______ a certain forbearance in his neighbors. But a debt is an irritating thing, and the tenors, who had shown no mercy toward his wrong notes before the gifts, showed none afterward.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'forestall'
        mistake: |-
          To forestall is to prevent in advance. The tenors do remain intolerant, but that is the actual outcome, and the blank belongs to the expectation that “but” overturns.
      - text: 'engender'
        correct: true
      - text: 'attenuate'
        mistake: |-
          To attenuate is to weaken. Gifts might weaken hostility, but forbearance means patient tolerance, and the tenors had none of it to be weakened.
      - text: 'perpetuate'
        mistake: |-
          To perpetuate is to keep something going. It points in the right direction but requires tolerance that already exists, and the tenors showed no mercy “before the gifts.”
    rationale: |-
      Munificence is great generosity, and forbearance is patient tolerance. You would expect the first to lead to the second. Since the tenors had no tolerance to begin with, the gifts would have had to engender it, or bring it into being.
      If two verbs point the same way, compare what they assume. Creating something and continuing it start from different situations.

  - id: wic-020
    difficulty: hard
    topic: chocolate tempering
    passage: |-
      The pale film known as bloom can appear within days on badly tempered chocolate. Given a year or two, it may appear on the best, since even the crystals that tempering produces are not perfectly stable. Confectioner Inés Figueroa is in no hurry to acquaint her apprentices with the second fact. Those who have it at their disposal, she finds, work exactly as before but grow forgetful of the calendar, invoking it to ______ the failures of the previous week.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'excoriate'
        mistake: |-
          To excoriate is to criticize harshly. The first fact, that bad tempering causes bloom, could support harsh criticism, but the apprentices cite the second, which shifts blame away from the maker.
      - text: 'ameliorate'
        mistake: |-
          To ameliorate is to make something actually better. Knowledge often improves technique, but these apprentices “work exactly as before,” and citing a fact does nothing to repair a bloomed batch.
      - text: 'expiate'
        mistake: |-
          To expiate is to make amends for a wrong. That requires accepting blame and paying for it, whereas the apprentices use the fact to suggest that they deserve little blame.
      - text: 'extenuate'
        correct: true
    rationale: |-
      The “second fact” is that even the best chocolate may bloom after a year or two. Bloom within a week points to bad tempering, but apprentices who ignore “the calendar” can plead that it happens to everyone. They extenuate their failures, or make them seem less blameworthy by offering an excuse.
      Pin down what a phrase such as “the second fact” refers to, then ask what someone would gain by citing it.

  - id: wic-021
    difficulty: easy
    topic: Maya causeways
    passage: |-
      Ancient Maya causeways, or raised roads, often run in nearly straight lines between settlements. This pattern can help archaeologists ______ where undiscovered ruins will be found. Before ever entering the forest, they can extend the line of a known road on a map and make an informed guess.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'predict'
        correct: true
      - text: 'remember'
        mistake: |-
          To remember is to bring back something you once knew. The ruins come from the past, but they are “undiscovered,” so the archaeologists have no memory of them.
      - text: 'control'
        mistake: |-
          To control something is to have power over it. Drawing a line on a map can’t affect the location of buildings that went up centuries ago.
      - text: 'disguise'
        mistake: |-
          To disguise is to hide the true look of something. The forest may hide the ruins, but the archaeologists are trying to bring them to light.
    rationale: |-
      The archaeologists “make an informed guess” about the ruins before they go looking. Using a pattern to say what will be found is predicting.
      Keep reading past the sentence with the blank. The next sentence often restates the missing word in other terms, as “make an informed guess” does here.

  - id: wic-022
    difficulty: medium
    topic: 'fiction: widower adopts a parrot'
    passage: |-
      The following text is from a short story.
      A month after the parrot arrived, Mr. Horvat’s problems were multiplying: seed in the carpet, holes in the curtains. Nor had he decided how to <u>address</u> the creature. His late wife would have got to “darling” within the hour. He tried “sir,” and the parrot turned its back.
    stem: |-
      As used in the text, what does the word “address” most nearly mean?
    choices:
      - text: 'Cope with'
        mistake: |-
          Addressing a problem means dealing with it, and the story opens with problems. “Nor” introduces a separate difficulty, though, which turns out to be choosing between “darling” and “sir.”
      - text: 'Send away'
        mistake: |-
          You address a package before sending it, and this bird is a nuisance. But Mr. Horvat is trying to get along with the parrot, with no plan to return it.
      - text: 'Provide for'
        mistake: |-
          To provide for an animal is to supply its needs. The scattered seed shows that the parrot is being fed; what its owner lacks is something to call it.
      - text: 'Speak to'
        correct: true
    rationale: |-
      The two sentences after the underlined word give examples of what Mr. Horvat is deciding: “darling” or “sir.” Those are things you call someone in conversation, so “address” means speak to.
      A word with several meanings may seem to fit one of them until you read further. Test your choice against the examples that follow it.

  - id: wic-023
    difficulty: hard
    topic: gamelan tuning
    passage: |-
      Because Javanese gamelans are not tuned to one fixed standard, each set of instruments has its own character, which ordinary listeners may recognize and eagerly debate. Ethnomusicologist Meera Gokhale cautions against inferring from such widespread connoisseurship that there is nothing ______ about the tuner’s art: for every thousand people who can appreciate the result, she suggests, scarcely one could follow two masters’ discussion of how it was achieved.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'capricious'
        mistake: |-
          Capricious means governed by whim. The lack of a fixed standard may suggest that, but Gokhale’s evidence shows that tuning is hard to understand, not that tuners act on impulse.
      - text: 'pedestrian'
        mistake: |-
          Pedestrian means commonplace. It tempts if you miss one of the negatives: Gokhale warns against thinking there is nothing of this quality, so she believes the art has it.
      - text: 'esoteric'
        correct: true
      - text: 'contentious'
        mistake: |-
          Contentious means causing argument. Listeners do debate tunings, but their debates would hardly lead anyone to infer an absence of argument, and the masters aren’t said to disagree.
    rationale: |-
      Untangle the negatives first. Gokhale warns against concluding that there is nothing of a certain quality in the art, so she thinks it has that quality. Her reason is that almost nobody could follow the masters’ discussion. Knowledge understood by only a few specialists is esoteric.
      Restate a double negative as a positive claim before you try any choice.

  - id: wic-024
    difficulty: easy
    topic: synchronous fireflies
    passage: |-
      Biologist Ana Sepúlveda’s first video of fireflies along a riverbank was ______: the blurry footage could be taken to show either that the insects were flashing together or that they were flashing at random. She returned with a better camera, and her second video clearly showed them lighting up in unison.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'convincing'
        mistake: |-
          Convincing evidence makes you sure of something. That describes the second video, while the first left Sepúlveda unable to tell which pattern she had filmed.
      - text: 'dishonest'
        mistake: |-
          Dishonest means intended to deceive. The first video had a flaw, but the blur came from a poor camera and not from any attempt to trick viewers.
      - text: 'ambiguous'
        correct: true
      - text: 'repetitive'
        mistake: |-
          Repetitive means doing the same thing again and again. Fireflies do flash repeatedly, but the trouble with the footage is that it can be read in two ways.
    rationale: |-
      The footage could be taken to show “either” one pattern “or” the opposite one. Something open to more than one interpretation is ambiguous. The second video, which “clearly” showed the answer, confirms this by contrast.
      A colon right after the blank usually introduces an explanation of the missing word, so begin your search there.

  - id: wic-025
    difficulty: easy
    topic: caddisfly cases
    passage: |-
      Young caddisflies live underwater in tube-shaped cases that they build by binding sand and pebbles with sticky silk. Though they look delicate, the cases are surprisingly ______. They can be tumbled by currents and knocked against rocks for months without breaking apart.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'fragile'
        mistake: |-
          Fragile means easily broken. It matches how the cases look, but “though” and “surprisingly” tell you that the truth is the opposite of their appearance.
      - text: 'spacious'
        mistake: |-
          Spacious means having lots of room. That would be a nice feature in a home, but the text never says how much space a case has inside.
      - text: 'durable'
        correct: true
      - text: 'attractive'
        mistake: |-
          Attractive means pleasing to look at. A tube of tiny pebbles may well be pretty, but beauty wouldn’t explain how it survives being knocked against rocks.
    rationale: |-
      “Though they look delicate” prepares you for the opposite of delicate, and the last sentence says that the cases survive months of rough treatment. Things that last a long time without breaking are durable.
      A choice can be believable in real life and still be wrong. Choose the word that the text gives evidence for.
