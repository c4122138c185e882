subskill: Words in Context
questions:
  - id: wic-026
    difficulty: medium
    topic: vowel shifts
    passage: |-
      A community’s vowels can shift so gradually that the speakers themselves believe they sound just like their grandparents. Even a trained linguist may be unable to ______ such a change while it is underway, at least until recordings made decades apart are played side by side.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'reverse'
        mistake: |-
          To reverse a change is to undo it. Playing old recordings could expose a shift in vowels, but it wouldn’t make people stop using the new ones.
      - text: 'endorse'
        mistake: |-
          To endorse is to approve of something. People do have opinions about accents, but this text concerns whether a change gets noticed at all.
      - text: 'anticipate'
        mistake: |-
          To anticipate is to foresee. That sounds like a job for an expert, but a change already “underway” can no longer be seen in advance.
      - text: 'discern'
        correct: true
    rationale: |-
      The first sentence says that speakers don’t notice their vowels shifting. “Even a trained linguist” signals that experts have the same trouble until they compare recordings. To “discern” something is to detect it, especially when it is subtle.
      The word “even” often carries an idea over to a more surprising case, so look back for the idea being carried.

  - id: wic-027
    difficulty: hard
    topic: trilobite eyes
    passage: |-
      Several trilobite lineages that settled in lightless waters gradually lost their elaborate eyes. It need not be supposed that the organs had become harmful in themselves. Eyes take energy to build, and even a structure that is merely ______ may dwindle over generations if individuals that invest less in it fare no worse at finding food or evading predators.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'deleterious'
        mistake: |-
          Deleterious means harmful, the very idea that the second sentence sets aside. “Merely” calls for something milder than actually doing damage.
      - text: 'superfluous'
        correct: true
      - text: 'rudimentary'
        mistake: |-
          Rudimentary means basic or undeveloped. The eyes may have ended up that way, but they began as “elaborate,” and the blank explains why they started to shrink.
      - text: 'ephemeral'
        mistake: |-
          Ephemeral means short-lived. The eyes did eventually vanish, but that is the outcome to be explained; the reason is that animals managed equally well without them.
    rationale: |-
      The writer denies that the eyes had to be harmful, then offers a weaker condition with “merely.” If animals that invest less in eyes “fare no worse,” the eyes aren’t contributing anything. “Superfluous” means unnecessary.
      When a passage rejects a strong explanation and introduces another with “merely,” look for a milder word that still accounts for the result.

  - id: wic-028
    difficulty: hard
    topic: 'fiction: sisters dividing a bookshelf'
    passage: |-
      The following text is from a short story. Two sisters are dividing their late father’s books.
      Ilse had come prepared to fight for the atlas, and its surrender without a word left her almost giddy. She had it halfway into her box when she saw Marit straighten the gap on the shelf, twice. The sight did something to <u>temper</u> her triumph. She was still glad, and she still meant to keep the thing, but she closed the lid quietly.
    stem: |-
      As used in the text, what does the word “temper” most nearly mean?
    choices:
      - text: 'Fortify'
        mistake: |-
          Tempering steel toughens it, and Ilse does remain determined. But her mood falls from giddy to quietly glad, so the triumph hasn’t been strengthened.
      - text: 'Dispel'
        mistake: |-
          To dispel a feeling is to drive it away completely. That goes too far, since Ilse is “still glad” after she sees her sister.
      - text: 'Qualify'
        correct: true
      - text: 'Inflame'
        mistake: |-
          To inflame is to stir up, which suits “temper” in the sense of anger. The expected fight never happens, though, and Ilse grows calmer.
    rationale: |-
      Ilse starts out “almost giddy.” After glimpsing her sister’s sadness, she is “still glad” but subdued. Her triumph has been limited without being erased. One meaning of “qualify” is to limit or make less complete, as in “a qualified success.”
      The right choice may itself be used in a less familiar sense, so consider each word’s second meaning before you eliminate it.

  - id: wic-029
    difficulty: easy
    topic: Brutalist preservation
    passage: |-
      Brutalist buildings, known for their massive forms and bare concrete, are often threatened with demolition. Admirers of the style hope to ______ the loss of any more of these structures by persuading city governments to protect them as historic landmarks.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'conceal'
        mistake: |-
          To conceal is to hide. Admirers who appeal to city governments are drawing attention to the danger, and hiding a loss wouldn’t save a building.
      - text: 'predict'
        mistake: |-
          To predict is to say what will happen. Landmark protection changes what happens to a building; it isn’t a way of forecasting demolitions.
      - text: 'prevent'
        correct: true
      - text: 'justify'
        mistake: |-
          To justify is to give good reasons for something. People who dislike the style might justify the demolitions, but its admirers oppose them.
    rationale: |-
      The people in this sentence admire the buildings and want governments “to protect them.” Protecting a building keeps it from being torn down, so their goal is to “prevent,” or stop, further losses.
      When a blank names a goal and a phrase beginning with “by” names the method, ask what that method would accomplish.

  - id: wic-030
    difficulty: medium
    topic: Linear B decipherment
    passage: |-
      For years, Michael Ventris argued that the ancient script Linear B recorded a language related to Etruscan. In 1952, however, his own analysis began yielding recognizably Greek words. Ventris soon came to ______ the very view he had once dismissed, making the case for Greek on the radio and in a scholarly article.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'tolerate'
        mistake: |-
          To tolerate a view is to put up with it. That captures some change of heart, but Ventris went much further by publicly arguing for Greek.
      - text: 'advocate'
        correct: true
      - text: 'renounce'
        mistake: |-
          To renounce is to give up. Ventris gave up the Etruscan theory, but the view he “had once dismissed” is the Greek one, which he adopted.
      - text: 'presuppose'
        mistake: |-
          To presuppose is to take for granted without argument. Ventris was led to Greek by evidence and then argued for it openly.
    rationale: |-
      First identify “the very view he had once dismissed”: it is the idea that the language was Greek. The closing phrase shows Ventris “making the case” for that idea in public. To “advocate” a view is to argue in its favor.
      When a passage contains two rival views, settle which one the blank applies to before choosing.

  - id: wic-031
    difficulty: hard
    topic: evidential verb markers
    passage: |-
      In Tuyuca, a language of Colombia and Brazil, verb endings indicate whether a speaker saw an event, inferred it, or learned of it secondhand. English speakers can add a word like “reportedly,” but because they so often don’t, doing so seems pointed. The Tuyuca endings are too ______ for their mere presence to attract such notice: it is a statement without one that would give a listener pause.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'ubiquitous'
        correct: true
      - text: 'equivocal'
        mistake: |-
          Equivocal means ambiguous. “Reportedly” can sound noncommittal, but the Tuyuca endings specify a speaker’s source, and vagueness wouldn’t explain why omitting one is surprising.
      - text: 'salient'
        mistake: |-
          Salient means standing out. It echoes “notice,” but the pattern “too … to attract” needs a quality that keeps the endings from standing out.
      - text: 'esoteric'
        mistake: |-
          Esoteric means understood by only a few. The endings may be unfamiliar to English speakers, but Tuyuca listeners expect them in ordinary statements.
    rationale: |-
      “Reportedly” draws attention in English because speakers usually leave it out. Tuyuca is the reverse: leaving the ending out is what would seem odd. The endings must therefore appear almost everywhere, which is what “ubiquitous” means.
      If a passage tells you that something’s absence is surprising, you can infer that its presence is the norm.

  - id: wic-032
    difficulty: medium
    topic: 'fiction: scholarship interview waiting room'
    passage: |-
      The following text is from a short story. Teo is waiting to be interviewed for a scholarship.
      The other candidates were murmuring their speeches to the carpet. Teo went through his proposal once more, pressing on each step as he would on the rungs of an old ladder. It was not dazzling, he knew. But it was <u>sound</u>, and the committee could lean on it as hard as they liked.
    stem: |-
      As used in the text, what does the word “sound” most nearly mean?
    choices:
      - text: 'Audible'
        mistake: |-
          Audible means able to be heard. The murmuring candidates bring noise to mind, but Teo is testing the steps of his proposal, not its volume.
      - text: 'Healthy'
        mistake: |-
          A sound body is a healthy one, free of illness or injury. Here the word describes a plan whose steps can withstand questioning.
      - text: 'Ingenious'
        mistake: |-
          Ingenious means brilliantly clever. It is praise, as the context requires, but Teo has just admitted that his proposal is “not dazzling.”
      - text: 'Well-founded'
        correct: true
    rationale: |-
      Teo tests each step of his proposal like a rung of a ladder and decides that the committee can “lean on it.” He means that the reasoning will hold up under pressure. A sound proposal is “well-founded,” or built on good reasons.
      A comparison near the underlined word often shows which of its meanings the writer intends.

  - id: wic-033
    difficulty: easy
    topic: katabatic winds
    passage: |-
      Although most of Antarctica lies under thick ice, snow and ice are ______ in the McMurdo Dry Valleys. Powerful katabatic winds rush down into the valleys from higher ground and remove nearly all the snow that falls, leaving wide stretches of bare rock and gravel.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'scarce'
        correct: true
      - text: 'permanent'
        mistake: |-
          Permanent means lasting. That describes the ice covering most of Antarctica, but snow in these valleys is soon removed by the wind.
      - text: 'hazardous'
        mistake: |-
          Hazardous means dangerous. Powerful winds might be, but the blank describes snow and ice, and the text discusses only how much there is.
      - text: 'plentiful'
        mistake: |-
          Plentiful means existing in large amounts. “Although” tells you that the valleys differ from the icy remainder of the continent.
    rationale: |-
      “Although” sets the Dry Valleys against the rest of ice-covered Antarctica. The next sentence confirms the contrast: winds remove “nearly all the snow” and leave bare rock. “Scarce” means in short supply.
      Read past the sentence with the blank, because the following one often spells out the missing idea.

  - id: wic-034
    difficulty: medium
    topic: Chappe optical telegraph
    passage: |-
      The telegraph that Claude Chappe built in 1790s France relayed messages with large pivoting arms on hilltop towers. Since each station had to be read from miles away, its signals were necessarily ______. Secrecy therefore depended on a codebook: any passerby could watch the arms move, but few people knew what the movements meant.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'cryptic'
        mistake: |-
          Cryptic means mysterious in meaning. The code did make the signals cryptic, but that was the remedy; the blank names a result of needing long-distance visibility.
      - text: 'sporadic'
        mistake: |-
          Sporadic means happening only now and then. The text never says how often messages were sent, and infrequent signals wouldn’t create the need for a code.
      - text: 'intelligible'
        mistake: |-
          Intelligible means understandable. “Read” makes this tempting, but the last sentence says that few people who saw the signals knew their meaning.
      - text: 'conspicuous'
        correct: true
    rationale: |-
      The blank is both an effect and a cause. It results from the need to be seen “from miles away,” and it explains why a code was required: “any passerby could watch.” “Conspicuous,” meaning easy to see, fits both links.
      With “since” before a blank and “therefore” after it, test your word in both directions.

  - id: wic-035
    difficulty: hard
    topic: fiber-optic seismic sensing
    passage: |-
      Buried fiber-optic cables can serve as earthquake sensors because passing waves stretch the glass slightly. Yet a segment lying loose in its conduit responds feebly even to violent shaking. Analysts mapping hazards from raw readings thus risk ______ the stability of the ground with the insensitivity of the instrument, an error that could make a vulnerable neighborhood appear safe.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'juxtaposing'
        mistake: |-
          To juxtapose is to set side by side for comparison. Doing that would keep the two factors distinct and might help analysts avoid the error.
      - text: 'corroborating'
        mistake: |-
          To corroborate is to confirm with further evidence. A weak reading may seem reassuring, but the analysts are unaware of the insensitivity; they aren’t citing it as support.
      - text: 'conflating'
        correct: true
      - text: 'reconciling'
        mistake: |-
          To reconcile is to make conflicting things agree. Stable ground and an insensitive cable don’t conflict; the trouble is that they produce the same reading.
    rationale: |-
      A weak reading has two possible causes: the ground barely moved, or the cable failed to pick up the motion. Someone using raw readings can’t tell which and may treat them as one thing. “Conflating” means merging things that should be kept distinct.
      When several words fit the grammar, state the error in your own words first, then find the match.

  - id: wic-036
    difficulty: hard
    topic: Narayan’s Malgudi
    passage: |-
      R. K. Narayan set most of his fiction in Malgudi, an invented town where national politics seldom intrudes. *Waiting for the Mahatma*, in which Gandhi himself arrives, might therefore seem ______. Yet the novel’s hero joins the independence movement chiefly to be near a woman he loves, and history ends up where Narayan usually leaves it: behind the comedy of private life.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'paradigmatic'
        mistake: |-
          Paradigmatic means serving as a typical example. That is near the writer’s final judgment, but the blank gives the first impression that “Yet” overturns.
      - text: 'anomalous'
        correct: true
      - text: 'anachronistic'
        mistake: |-
          Anachronistic means belonging to the wrong time period. Gandhi is a historical figure, but nothing suggests a clash of dates; what stands out is the political subject.
      - text: 'parochial'
        mistake: |-
          Parochial means narrowly local. That might be said of the other Malgudi stories, whereas a national leader’s arrival would make this novel seem broader.
    rationale: |-
      Politics rarely enters Narayan’s fiction, so a novel featuring Gandhi looks like an exception. “Yet” then corrects that impression by showing that the book does what he “usually” does. The blank needs a word for departing from a pattern: “anomalous.”
      “Might seem” introduces a view that the writer is about to reject, so don’t fill it with the writer’s own conclusion.

  - id: wic-037
    difficulty: easy
    topic: satellite night lights as income data
    passage: |-
      Satellite images of Earth at night have helped ______ the study of local economies. Economists once had almost no way to track growth in regions without income records. Now, because places tend to grow brighter as they grow richer, researchers can estimate growth nearly anywhere on the planet.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'restrict'
        mistake: |-
          To restrict is to limit. Missing income records limited economists in the past, but the images have widened the range of places they can study.
      - text: 'transform'
        correct: true
      - text: 'postpone'
        mistake: |-
          To postpone is to put off until later. The text mentions two time periods, but the images let research go ahead instead of delaying it.
      - text: 'summarize'
        mistake: |-
          To summarize is to state briefly. The images provide new information for economists; they don’t give a short account of work already done.
    rationale: |-
      Compare “once” with “now.” Economists used to have “almost no way” to track growth in some regions, and today they can estimate it “nearly anywhere.” That is a major change, and to “transform” something is to change it greatly.
      A before-and-after contrast tells you both the direction and the size of a change.

  - id: wic-038
    difficulty: medium
    topic: 'fiction: spelling champion’s doubt'
    passage: |-
      The following text is from a short story. Anjali is competing in a spelling bee.
      For the first time in three years, she did not know whether the word took one *l* or two. Her stomach dropped. But the cameras were close, and she had trained her face as carefully as her memory; it would <u>register</u> nothing. The audience saw only the champion, a little bored, asking for the language of origin.
    stem: |-
      As used in the text, what does the word “register” most nearly mean?
    choices:
      - text: 'Notice'
        mistake: |-
          To register something can mean to become aware of it. Anjali is sharply aware of her doubt, though; the question is what others can see.
      - text: 'Display'
        correct: true
      - text: 'Memorize'
        mistake: |-
          To memorize is to learn by heart. Her memory is mentioned nearby, but “it” refers to her face, which she is keeping under control.
      - text: 'Enroll'
        mistake: |-
          To enroll is to sign up, as one registers for a contest. Anjali is already competing, and a face can’t sign up for anything.
    rationale: |-
      The subject of “register” is Anjali’s face. She feels panic, but the audience sees only a slightly bored champion, so her face shows none of it. Here “register” means “display.”
      Work out what a pronoun such as “it” stands for, and then try each choice with that noun as the subject.

  - id: wic-039
    difficulty: hard
    topic: radiative cooling paint
    passage: |-
      Paints that reflect sunlight while radiating heat skyward can cool a roof without electricity. Their more sober proponents concede that the coatings, which can neither remove humidity nor do much for a tower’s lower floors, are unlikely to ______ air-conditioning. But a chiller that runs six hours a day instead of nine is no trivial gain.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'augment'
        mistake: |-
          To augment is to add to. Assisting air-conditioning is just what the paints can do, so it isn’t what they are “unlikely” to do.
      - text: 'supplant'
        correct: true
      - text: 'curtail'
        mistake: |-
          To curtail is to reduce. This fits until the last sentence, where a drop from nine hours to six shows that the paints do cut air-conditioning use.
      - text: 'necessitate'
        mistake: |-
          To necessitate is to make necessary. The paints’ limits leave air-conditioning necessary, but “unlikely to necessitate” would be a boast instead of something proponents concede.
    rationale: |-
      The proponents are admitting a limit. Since the paint can’t do everything an air conditioner does, the machine will still run, though for fewer hours. The paint reduces air-conditioning but won’t take its place, and “supplant” means to replace.
      After a negative such as “unlikely to,” the blank names what won’t happen. Use the rest of the text to rule out what will.

  - id: wic-040
    difficulty: easy
    topic: William Morris wallpaper
    passage: |-
      A pattern for one of William Morris’s wallpapers began as a drawing in pencil and watercolor. At that stage, the design was still ______: a leaf might be moved or a color replaced at any time. Only when the wooden printing blocks had been carved was the arrangement considered final.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'flawless'
        mistake: |-
          Flawless means perfect. Morris’s patterns are widely admired, but a design with no faults wouldn’t need its leaves moved or its colors replaced.
      - text: 'confidential'
        mistake: |-
          Confidential means secret. A designer might keep early drawings private, but the text discusses whether they could change, not who could see them.
      - text: 'rigid'
        mistake: |-
          Rigid means fixed and unbending. That better describes the pattern after the blocks were carved; the drawing could be altered “at any time.”
      - text: 'provisional'
        correct: true
    rationale: |-
      The words after the colon say that parts of the design could be changed at any time, and the next sentence says it became “final” only later. “Provisional” means accepted for now but open to change.
      If one choice is unfamiliar, test the words you do know. When each of them fails, trust the one that remains.

  - id: wic-041
    difficulty: easy
    topic: hot hand debate
    passage: |-
      Is a basketball player who has just made several shots more likely to make the next one? The question sounds simple, but answering it is a ______ task. Statisticians must account for many connected factors, including the distance of each shot, the player’s tiredness, and the way defenders react to a streak.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'routine'
        mistake: |-
          A routine task is ordinary and straightforward. That agrees with “sounds simple,” but “but” signals that the truth is the opposite.
      - text: 'pointless'
        mistake: |-
          Pointless means not worth doing. The text explains why the question is hard to answer without suggesting that the answer has no value.
      - text: 'complex'
        correct: true
      - text: 'hasty'
        mistake: |-
          Hasty means done too quickly. Basketball moves fast, but the task here is the statisticians’ work, which requires weighing many factors with care.
    rationale: |-
      Two clues point the same way. “Sounds simple, but” calls for the opposite of simple, and the final sentence lists “many connected factors” that must be considered. Something with many connected parts is “complex.”
      Predict your own word from the contrast first, and then look for the choice closest to it.

  - id: wic-042
    difficulty: medium
    topic: 'fiction: ferry pilot’s new trainee'
    passage: |-
      The following text is from a short story. Oda, a ferry pilot, is training a new employee.
      The boy had been sick twice since the breakwater and plainly had no idea which buoy was which. Still, whenever a passenger glanced into the wheelhouse, he would <u>assume</u> the squint of a man with forty winters at sea. Oda, who had once practiced that same squint in a mirror, said nothing.
    stem: |-
      As used in the text, what does the word “assume” most nearly mean?
    choices:
      - text: 'Suppose'
        mistake: |-
          To suppose is to believe without proof, the most common sense of “assume.” The boy isn’t forming a belief, though; he is making a face.
      - text: 'Inherit'
        mistake: |-
          To inherit is to receive from a predecessor, as one assumes a title. Oda once had the same squint, but the boy produces his on purpose whenever someone looks.
      - text: 'Put on'
        correct: true
      - text: 'Seize'
        mistake: |-
          To seize is to take by force, as in assuming control. The trainee takes nothing from anyone; he only tries to look experienced.
    rationale: |-
      The boy is seasick and lost, yet he looks like a veteran whenever a passenger is watching. The squint is an act, like the one Oda “practiced” in a mirror. To assume an expression is to “put on” that expression.
      Check the verb’s object: you assume a fact, a duty, and a look in three different senses.

  - id: wic-043
    difficulty: hard
    topic: treehopper vibrations
    passage: |-
      Treehoppers court by sending vibrations through plant stems. In two populations that recently colonized different host plants, biologist Lucía Acosta found that females slightly favor signals from their own group, though the groups still interbreed freely. Acosta cautions against dismissing the preference for its weakness: any barrier between species, however impassable it eventually becomes, would look much like this while still ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'vestigial'
        mistake: |-
          Vestigial describes a faint remnant of something once fully developed. It matches the weakness, but this barrier may be starting to form, not fading away.
      - text: 'inviolable'
        mistake: |-
          Inviolable means impossible to breach. That is what a barrier might “eventually” become, whereas these two groups continue to interbreed freely.
      - text: 'quiescent'
        mistake: |-
          Quiescent means inactive or at rest. The preference is slight, but it is already affecting which signals females favor, so it isn’t lying dormant.
      - text: 'nascent'
        correct: true
    rationale: |-
      The populations separated “recently,” and their preference is real but weak. Acosta’s point is that even a barrier that “eventually” becomes impassable has to start small. The blank names that early stage, and “nascent” means just beginning to develop.
      Several words can suggest faintness. Use the time clues to decide whether the thing is emerging, paused, or dying out.

  - id: wic-044
    difficulty: hard
    topic: Dejima traders
    passage: |-
      For two centuries, Japan’s shoguns confined Dutch traders to Dejima, a guarded islet off Nagasaki, while requiring them to submit regular reports on world affairs. Such curiosity may strike us as ______ in a regime so intent on keeping foreigners at a distance, but officials would have seen nothing to explain: to them, watching the outside world was part of holding it off.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'incongruous'
        correct: true
      - text: 'inexorable'
        mistake: |-
          Inexorable means impossible to stop. If the curiosity struck us as bound to happen, there would be no contrast with officials who saw “nothing to explain.”
      - text: 'perfunctory'
        mistake: |-
          Perfunctory means done with little real interest. One might suspect that of required reports, but the reply resolves an apparent contradiction; it doesn’t address how much effort was made.
      - text: 'judicious'
        mistake: |-
          Judicious means showing good sense. That is how the officials would have viewed their policy, but “but” sets our reaction against theirs.
    rationale: |-
      The regime shut foreigners out yet wanted foreign news. Officials saw “nothing to explain” because the two policies served one goal. “But” tells you that our reaction is the opposite: to us, the curiosity seems not to fit the regime. “Incongruous” means out of keeping with its surroundings.
      You can work backward from a writer’s reply to the objection it answers.

  - id: wic-045
    difficulty: easy
    topic: Rosenwald schools
    passage: |-
      Nearly 5,000 Rosenwald schools were built for Black children in the rural South in the early 1900s. Electricity there was often unavailable or likely to fail, so the schools’ designers turned to a more ______ source of light. They planned rows of tall windows, knowing that teachers could count on the sun to rise each day.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'reliable'
        correct: true
      - text: 'modern'
        mistake: |-
          Modern means up to date. The schools were new, but electricity was the recent technology; sunlight is as old as any light can be.
      - text: 'costly'
        mistake: |-
          Costly means expensive. Tall windows might add to a building’s price, but sunlight is free, and expense wouldn’t solve the problem of power failures.
      - text: 'decorative'
        mistake: |-
          Decorative means meant to look attractive. Windows can be handsome, but these were planned for the practical purpose of keeping classrooms lit.
    rationale: |-
      The problem with electricity was that it was “unavailable or likely to fail.” Sunlight was better because teachers “could count on” it. Something that you can count on is “reliable.”
      When “so” links a problem to a solution, the missing word usually names the quality that fixes that particular problem.

  - id: wic-046
    difficulty: medium
    topic: Oulipo constraints
    passage: |-
      Writers in the Oulipo group compose under strict rules, such as avoiding the letter *e*. Members have differed over whether a work should come with a note announcing its rule. One argument against doing so is that a well-made work reveals its rule to any attentive reader, making such a note ______.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'erroneous'
        mistake: |-
          Erroneous means incorrect. The argument does oppose the note, but a note stating a rule that readers had already spotted would still be accurate.
      - text: 'imperative'
        mistake: |-
          Imperative means absolutely necessary. That would be the opinion of members who favor announcing the rule, and this sentence gives the argument against.
      - text: 'restrictive'
        mistake: |-
          Restrictive means limiting. It describes the rules themselves, but the objection to the note is that it would tell readers nothing new.
      - text: 'redundant'
        correct: true
    rationale: |-
      The note’s purpose would be to tell readers the rule. If the work already “reveals its rule,” the note only repeats what they know. “Redundant” means unnecessary because the job has been done by something else.
      Knowing that the word must be negative gets you halfway; the reason the passage gives determines which negative word fits.

  - id: wic-047
    difficulty: hard
    topic: pangolin scales
    passage: |-
      A pangolin’s scale consists of keratin layers running in different directions. The arrangement does not keep cracks from forming; indeed, under a heavy bite it allows tiny ones to ______. Counterintuitively, this protects the animal, since energy that would have driven a single fracture clear through the scale is instead parceled out in amounts too small to do harm.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'proliferate'
        correct: true
      - text: 'coalesce'
        mistake: |-
          To coalesce is to merge. Small cracks often do, but merging would create the single large fracture that the scale’s structure avoids.
      - text: 'dissipate'
        mistake: |-
          To dissipate is to fade away. That is what the bite’s energy does, but the blank describes the cracks, and vanishing cracks wouldn’t be a counterintuitive protection.
      - text: 'recur'
        mistake: |-
          To recur is to come back after an interval. The text describes energy being divided during one bite, not cracks that disappear and later return.
    rationale: |-
      “Indeed” strengthens the previous point: the scale doesn’t just permit cracks, it does something that sounds even worse. The energy of one big fracture is then “parceled out” in small amounts, which requires many small cracks. To “proliferate” is to multiply rapidly.
      Keep track of the blank’s subject, because a tempting word may describe a different noun in the passage.

  - id: wic-048
    difficulty: medium
    topic: lake varves
    passage: |-
      Geologists date lake sediments by counting varves, layers deposited once a year. A storm can add a false layer, while a very thin true one can be overlooked. In one core, errors of the first kind almost exactly ______ those of the second, so the total count was accurate despite dozens of individual mistakes.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'compounded'
        mistake: |-
          To compound errors is to make them worse. Mistakes often pile up, but these push the count in opposite directions and leave it accurate.
      - text: 'preceded'
        mistake: |-
          To precede is to come before. Layers do form in sequence, but the order of the errors couldn’t explain why the total came out right.
      - text: 'averted'
        mistake: |-
          To avert is to keep from happening. The result was accurate, but both kinds of error still occurred: there were “dozens of individual mistakes.”
      - text: 'offset'
        correct: true
    rationale: |-
      A false layer makes the count too high, and a missed layer makes it too low. For the total to be right “despite dozens of individual mistakes,” the two kinds must have canceled each other. To “offset” is to balance with an opposite effect.
      When a result follows “so,” ask what would have to be true to produce it.

  - id: wic-049
    difficulty: easy
    topic: 'fiction: clerk’s unsent resignation'
    passage: |-
      The following text is from a short story.
      Every Friday, Mr. Osric resolved to hand in his resignation. At five o’clock he would <u>clear</u> his desk, dropping the pens, the ledgers, and the little brass clock into a carton until nothing was left on it. Every Monday he arrived early and put them all back, the letter still in his coat.
    stem: |-
      As used in the text, what does the word “clear” most nearly mean?
    choices:
      - text: 'Approve'
        mistake: |-
          An office can clear, or approve, a request. Mr. Osric never submits his letter for approval, and the word describes what he does to a desk.
      - text: 'Leap over'
        mistake: |-
          A runner clears a hurdle by jumping over it. Mr. Osric is packing his belongings into a carton, not vaulting the furniture.
      - text: 'Empty'
        correct: true
      - text: 'Brighten'
        mistake: |-
          A sky brightens when it clears. The details here concern taking objects away, and nothing is said about the desk’s shine or color.
    rationale: |-
      The rest of the sentence shows the action: Mr. Osric drops his things into a carton “until nothing was left” on the desk. To clear the desk is to “empty” it.
      A common word can have many meanings, so put each choice into the sentence and keep the one that matches what the character actually does.

  - id: wic-050
    difficulty: medium
    topic: four-day workweeks
    passage: |-
      Managers at firms adopting four-day workweeks sometimes treat the trimming of meetings as an optional extra. Economist Samir Mansour’s study of twelve such firms suggests that the step is instead ______ to the arrangement: every firm that cut meetings maintained its output, while every firm that didn’t soon returned to five days.
    stem: |-
      Which choice completes the text with the most logical and precise word or phrase?
    choices:
      - text: 'integral'
        correct: true
      - text: 'peripheral'
        mistake: |-
          Peripheral means of minor importance. It restates the managers’ idea of an “optional extra,” which the word “instead” shows the study contradicting.
      - text: 'detrimental'
        mistake: |-
          Detrimental means harmful. Some firms did abandon the shorter week, but those were the ones that had failed to cut their meetings.
      - text: 'analogous'
        mistake: |-
          Analogous means comparable. Trimming meetings and trimming the week may sound alike, but the results show that one depends on the other.
    rationale: |-
      “Instead” tells you to reverse “an optional extra.” The evidence agrees: the four-day week worked where meetings were cut and failed where they weren’t. “Integral” means essential as a part of the whole.
      When a study corrects a belief, find the exact words that state the belief and look for their opposite.
