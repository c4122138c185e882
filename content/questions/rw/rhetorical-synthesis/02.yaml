subskill: Rhetorical Synthesis
questions:
  - id: rhs-026
    difficulty: hard
    topic: pistol shrimp snaps
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A pistol shrimp produces a loud snap with its oversized claw.
      - An early explanation attributed the snap to the claw’s halves colliding.
      - The closing claw ejects water so rapidly that a vapor cavity, or cavitation bubble, forms.
      - A 2000 study synchronized high-speed video with underwater sound recordings.
      - The sound peaked a fraction of a millisecond after claw closure was complete.
      - The peak coincided with the cavitation bubble’s collapse.
    stem: |-
      The student wants to present the study’s finding about the snap’s source and specify the evidence that counted against the early explanation. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The noise, the researchers determined, is that of a pocket of vapor caving in, for it is loudest when the claw is already shut and any impact is over.'
        correct: true
      - text: 'Contrary to the early explanation, which pointed to the claw’s halves colliding, the study found the snap’s source to be a cavitation bubble’s collapse.'
        mistake: |-
          The old and new explanations are both here, and “contrary to” sets them at odds. What’s missing is the observation that showed the old one was wrong.
      - text: 'Evidence against the early explanation of the snap’s source came in 2000, when the sound was found to peak after claw closure was complete.'
        mistake: |-
          The timing evidence is exactly right, but it only tells readers what doesn’t make the sound. They never learn that a collapsing bubble does.
      - text: 'Using evidence from synchronized video and sound recordings, the study traced the snap not to a collision but to a collapsing bubble.'
        mistake: |-
          The word “evidence” appears, yet the sentence names only the recordings that were made. It doesn’t say what they revealed that ruled out a collision.
    rationale: |-
      Two things are required: what makes the snap, and which observation undercut the collision idea.
      “A pocket of vapor caving in” is the bubble’s collapse in different words. And if the noise is loudest when the claw is “already shut,” the halves striking can’t be its cause. Naming a study’s equipment or announcing that an idea was rejected isn’t the same as stating the evidence.

  - id: rhs-027
    difficulty: easy
    topic: accessory dwelling units
    passage: |-
      While researching a topic, a student has taken the following notes:
      - An accessory dwelling unit (ADU) is a small second home built on the same lot as a house.
      - Urban planner Moira Galbraith wanted to know who lives in her city’s ADUs.
      - She used building permits to locate 400 ADUs.
      - She then mailed a questionnaire to the owner of each one.
      - She found that about half of the units housed the owners’ relatives.
    stem: |-
      The student wants to describe how Galbraith collected her data. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'After locating 400 ADUs through building permits, Galbraith mailed a questionnaire to each unit’s owner.'
        correct: true
      - text: 'According to Galbraith’s data, about half of the ADUs were occupied by relatives of the owners.'
        mistake: |-
          This mentions her data, but it reports what the data showed. The student needs the steps she took to gather the information in the first place.
      - text: 'Galbraith, an urban planner, set out to learn what kinds of people live in the ADUs in her city.'
        mistake: |-
          Here you get the question behind the project. Knowing what Galbraith hoped to learn doesn’t tell you how she went about learning it.
      - text: 'The ADUs that Galbraith studied are small second homes that share their lots with other houses.'
        mistake: |-
          A definition of ADUs would be useful background in an essay, but it says nothing about the permits or questionnaires that supplied her data.
    rationale: |-
      “How Galbraith collected her data” asks for her actions. Two notes describe them: she found ADUs by using building permits, and she sent the owners a questionnaire.
      Notes about a study usually cover its question, its method, and its result. Label each note that way, then pick the sentence built from the kind that the goal names.

  - id: rhs-028
    difficulty: medium
    topic: Mary Lou Williams’s arrangements
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Mary Lou Williams was a jazz pianist, composer, and arranger whose career lasted more than five decades.
      - An arranger decides which instruments will play which parts of a piece.
      - Williams began arranging for Andy Kirk’s Twelve Clouds of Joy in 1929.
      - She continued to do so until she left that band in 1942.
      - In 1937, she wrote “Roll ’Em” for Benny Goodman’s band.
      - In the 1940s, she wrote arrangements for Duke Ellington.
    stem: |-
      The student wants to emphasize the duration of Williams’s work for a particular bandleader. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Over a career that lasted more than five decades, Williams wrote for such bandleaders as Kirk, Goodman, and Ellington.'
        mistake: |-
          A length of time and some bandleaders both appear, but the five decades measure her whole career. No single working relationship is given a duration.
      - text: 'Williams was arranging music for Kirk as early as 1929, long before she did the same for Ellington.'
        mistake: |-
          “Long before” sounds like duration, but it describes the gap between starting two jobs. You can’t tell whether the work for Kirk lasted months or years.
      - text: 'Kirk’s musicians could count on new arrangements from Williams for well over a decade.'
        correct: true
      - text: 'It was not until 1942 that Williams, a pianist and arranger, left the band led by Kirk.'
        mistake: |-
          “Not until” hints at a long stay, but the sentence supplies only the ending date. Without a starting point, readers can’t judge how long she was there.
    rationale: |-
      The time span has to belong to her work for one bandleader. The notes give a start and an end only for Andy Kirk: 1929 to 1942, or about thirteen years. “Well over a decade” sums that up.
      When several choices mention time, ask what each one is measuring. A single date marks a moment, while a duration tells how long something went on.

  - id: rhs-029
    difficulty: hard
    topic: Domesday Book
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Domesday Book records a 1086 survey of landholding in England.
      - It comprises two volumes, Great Domesday and Little Domesday.
      - Great Domesday covers about thirty counties and is organized by county, then by landholder.
      - Its entries are condensed and generally omit livestock counts.
      - Little Domesday covers three counties and is organized by county, then by landholder.
      - Its entries are more detailed and generally include livestock counts.
      - Both volumes are written in Latin.
    stem: |-
      The student wants to emphasize a similarity in the volumes’ organization while acknowledging a difference in their level of detail. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Although Little Domesday covers far fewer counties than Great Domesday does, both volumes are organized by county and then by landholder.'
        mistake: |-
          The shared organization is stressed, but the difference conceded is how much territory each volume covers. That isn’t the same as how much each entry tells you.
      - text: 'Both organized by county, the volumes nevertheless differ markedly in detail: Little Domesday generally counts livestock, whereas Great Domesday does not.'
        mistake: |-
          All the ingredients are present with the emphasis reversed. The similarity gets a brief opening phrase, while the main clause and its example highlight the difference.
      - text: 'Little Domesday may say more about each property, down to its animals, but it follows the same plan as its companion, grouping each county’s lands by holder.'
        correct: true
      - text: 'Despite the greater detail of Little Domesday’s entries, the two volumes are similar in that each records, in Latin, the results of a survey of landholding.'
        mistake: |-
          This concedes the right difference and stresses a likeness, but the likeness is in language and subject. How the entries are arranged never comes up.
    rationale: |-
      The goal ranks its two parts: the similar organization should be the main point, and the difference in detail a side remark.
      “May say more about each property” concedes the difference, and the clause after “but” delivers the main point, that both follow “the same plan.” When a goal says to emphasize one thing and acknowledge another, check which idea the sentence’s structure puts in the spotlight.

  - id: rhs-030
    difficulty: easy
    topic: dinosaur trackway speeds
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A trackway is a series of fossilized footprints left by one animal.
      - Animals take longer strides as they move faster.
      - Paleontologist Leonard Tsosie studied a trackway left by a two-legged dinosaur.
      - He wanted to determine whether the dinosaur had been walking or running.
      - He measured the length of each footprint and the distances between footprints.
      - He estimated that the dinosaur had been moving at five kilometers per hour.
    stem: |-
      The student wants to present the aim of Tsosie’s study. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Tsosie sought to learn whether the dinosaur that left a trackway had been walking or running.'
        correct: true
      - text: 'Tsosie measured both the length of a dinosaur’s footprints and the distances between them.'
        mistake: |-
          Taking measurements is what Tsosie did during the study. The sentence leaves out the question that he hoped those measurements would answer.
      - text: 'Tsosie estimated that a two-legged dinosaur had been moving at a speed of five kilometers per hour.'
        mistake: |-
          The speed estimate is where the study ended up. An aim is what a researcher wants to find out before any results are in.
      - text: 'Tsosie studied a trackway, which is a series of fossilized footprints left by one animal.'
        mistake: |-
          This identifies and defines the thing that Tsosie examined, but a reader would still have no idea why he was examining it.
    rationale: |-
      A study’s aim is the thing that the researcher set out to discover. The notes state it directly: Tsosie “wanted to determine whether the dinosaur had been walking or running.”
      The sentence that says he “sought to learn” this presents that aim. Verbs such as “wanted,” “hoped,” and “sought” often introduce a purpose, whereas “measured” and “estimated” introduce steps and results.

  - id: rhs-031
    difficulty: hard
    topic: Dujiangyan waterworks
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Dujiangyan is a waterworks built on China’s Min River in the third century BCE.
      - Its Fish Mouth levee divides the river into inner and outer channels.
      - The inner channel, which supplies farmland, has the lower bed.
      - The outer channel, which carries excess water away, is wider.
      - In the dry season, bed depth directs about 60 percent of the flow into the inner channel.
      - In the flood season, width directs about 60 percent into the outer channel.
    stem: |-
      The student wants to explain why the division of the river’s flow reverses seasonally to an audience already familiar with Dujiangyan’s components. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The division of the flow at the Fish Mouth reverses seasonally, with the inner channel taking about 60 percent in the dry season and the outer channel doing so in the flood season.'
        mistake: |-
          This suits informed readers and describes the reversal precisely, but describing isn’t explaining. The channels’ depth and width, which cause the change, are left out.
      - text: 'When the Min runs low, most of it settles into the deeper inner channel, but when it swells, the outer channel’s greater breadth lets that side take the larger share.'
        correct: true
      - text: 'At Dujiangyan, an ancient Chinese waterworks, a levee called the Fish Mouth splits a river into a deep channel favored in the dry season and a wide one favored in floods.'
        mistake: |-
          Depth and width do appear, but most of the sentence introduces Dujiangyan and its levee. These readers already know what the site and its parts are.
      - text: 'Because the inner channel has the lower bed, it receives about 60 percent of the river’s seasonal flow during the dry part of the year.'
        mistake: |-
          “Because” signals a real cause, though only for the dry season. Nothing here shows that the shares switch during floods, let alone why they do.
    rationale: |-
      Explaining a reversal takes a cause for each season, and these readers need no introduction to the site or its parts.
      The sentence about the Min running low and swelling supplies both causes: depth decides where scarce water goes, and breadth decides where floodwater goes. It never uses the word “season,” so match choices to a goal by their meaning instead of their vocabulary.

  - id: rhs-032
    difficulty: medium
    topic: solar corona heating
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The Sun’s outer atmosphere, the corona, is far hotter than its surface.
      - Scientists use both telescopes and spacecraft to investigate why.
      - Telescopes can view large areas of the corona at once.
      - Conditions there must be inferred from the light that the telescopes collect.
      - The Parker Solar Probe first flew through the corona in 2021.
      - It measures particles and magnetic fields directly, but only along its own path.
    stem: |-
      The student wants to emphasize an advantage that telescopes have over the probe in the study of coronal heating. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Whereas telescope users must infer conditions in the corona from light, the probe can measure particles and magnetic fields there directly.'
        mistake: |-
          This does compare the two tools and name an advantage, but the advantage belongs to the probe. The student wants to show where telescopes do better.
      - text: 'Like the probe, which first flew through the corona in 2021, telescopes help scientists investigate why the region is so hot.'
        mistake: |-
          Telescopes come across as useful here, but “like the probe” puts the tools on equal footing. An advantage is something that one offers and the other lacks.
      - text: 'Unlike the probe, which passes through the corona itself, telescopes collect the region’s light, from which its conditions are inferred.'
        mistake: |-
          “Unlike” marks a difference and telescopes are the subject, yet having to infer conditions isn’t presented as a benefit. If anything, it is a limitation.
      - text: 'The probe samples just the thin strip of the corona that it travels through, but a telescope takes in vast stretches in one look.'
        correct: true
    rationale: |-
      Each tool has a strength in the notes. The probe measures directly, while telescopes see large areas at once. Only the second is an advantage of telescopes.
      Setting the probe’s “thin strip” against a telescope’s “vast stretches” makes that benefit plain. With any advantage goal, confirm the direction of the comparison, since the opposite advantage is often offered too.

  - id: rhs-033
    difficulty: hard
    topic: sestina form
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A sestina’s six main stanzas all use the same six line-ending words.
      - Words ordered 1-2-3-4-5-6 in one stanza are reordered 6-1-5-2-4-3 in the next.
      - The interval between repetitions of a word therefore varies from one line to nine lines.
      - Elizabeth Bishop’s poem “Sestina” follows this pattern.
      - Its first stanza’s end words are, in order, “house,” “grandmother,” “child,” “stove,” “almanac,” and “tears.”
      - Its second stanza’s are “tears,” “house,” “almanac,” “grandmother,” “stove,” and “child.”
    stem: |-
      The student wants to use a specific example to illustrate how unevenly a sestina’s repetitions are spaced. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'A sestina’s repetitions are unevenly spaced: a line-ending word may return after an interval of just one line or of as many as nine.'
        mistake: |-
          The unevenness is stated clearly, and the numbers feel specific. Still, this is a rule about all sestinas, with no actual poem or word to illustrate it.
      - text: 'Having closed her first stanza with “tears,” Bishop returns to the word at once, yet “child” must wait from that stanza’s middle until the next one’s end.'
        correct: true
      - text: 'In Bishop’s “Sestina,” for example, the interval between repetitions can be a single line, as when “tears” ends two lines in a row.'
        mistake: |-
          This is a real example, but of just one interval. Readers can’t see that the spacing is uneven unless they have a second, different gap to compare with it.
      - text: 'Bishop’s “Sestina” illustrates the form’s shifting repetitions, with “house” moving from first position to second and “grandmother” from second to fourth.'
        mistake: |-
          Two words from an actual poem make this tempting. But it illustrates that the words change order, and it draws no contrast between a short wait and a long one.
    rationale: |-
      To illustrate uneven spacing, a sentence needs a real case with at least two unequal gaps.
      In Bishop’s poem, “tears” comes back “at once,” while “child” has to wait a stanza and a half. That contrast shows the unevenness without ever naming it. Test an example by asking whether a reader could work out the intended point from the example alone.

  - id: rhs-034
    difficulty: easy
    topic: employee ownership
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In an employee-owned company, workers hold most or all of the shares.
      - Economist Abena Asamoah wondered whether such companies keep their workers longer.
      - She paired 60 employee-owned companies with 60 conventional companies of similar size.
      - She compared ten years of staffing records for each pair.
      - On average, workers stayed two years longer at the employee-owned companies.
      - The gap was widest among the smallest companies.
    stem: |-
      The student wants to describe the research method that Asamoah used. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Asamoah found that workers stayed an average of two years longer at employee-owned companies than at conventional ones.'
        mistake: |-
          A comparison of the two kinds of company appears here, but as a result. The sentence doesn’t reveal how Asamoah arrived at the two-year figure.
      - text: 'Asamoah wondered whether companies in which workers hold most or all of the shares keep their staff longer.'
        mistake: |-
          Wondering about something is what starts a study. This sentence gives her research question and stops before she has done anything to answer it.
      - text: 'In Asamoah’s research, the gap in how long workers stayed was widest among the smallest companies.'
        mistake: |-
          The word “research” echoes the goal, but the size of the gap is one of her findings. None of her procedures are described.
      - text: 'Asamoah matched employee-owned companies with conventional ones of similar size and compared their staffing records.'
        correct: true
    rationale: |-
      A method is the procedure that a researcher follows. Asamoah’s had two steps: she paired companies of similar size, and she compared their staffing records. Only one sentence reports those steps.
      A quick check is to ask whether another researcher could use the sentence as instructions for repeating the study. A question or a result wouldn’t help with that.

  - id: rhs-035
    difficulty: medium
    topic: Bamum script
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Ibrahim Njoya ruled the Bamum kingdom, in present-day Cameroon.
      - Around 1896, he began developing a script for the Bamum language.
      - The first version had hundreds of signs, most representing whole words.
      - After several revisions, it had about eighty signs, most representing syllables.
      - The script was used to write a history of the kingdom.
      - It was also used for court records and a book of medical remedies.
    stem: |-
      The student wants to make and support a generalization about the script’s applications. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The script grew more economical over time, shrinking from hundreds of word signs to about eighty signs that mostly stood for syllables.'
        mistake: |-
          This has the right shape, a broad claim followed by proof. Its subject, however, is the script’s design, and “applications” means what the script was used for.
      - text: 'The script served varied needs, preserving everything from the kingdom’s past to treatments for illness.'
        correct: true
      - text: 'The script that Njoya began developing around 1896 was applied to a wide range of tasks in the Bamum kingdom.'
        mistake: |-
          “A wide range of tasks” is a suitable generalization, but none of the tasks is named. The date and the inventor don’t back the claim up.
      - text: 'One application of the script, which Njoya revised several times, was the writing of a history of the kingdom.'
        mistake: |-
          The history would make a good supporting detail. On its own, though, it is a single use, and no broader statement about the script’s uses accompanies it.
    rationale: |-
      The script’s applications are its uses: a history, court records, and a book of remedies. You need a broad statement about them and some proof.
      “Served varied needs” is the broad statement, and the kingdom’s past and treatments for illness are two very different cases that bear it out. Remember that a well-supported generalization is still wrong if it concerns a different subject from the one requested.

  - id: rhs-036
    difficulty: hard
    topic: Racetrack Playa sliding stones
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Stones leave long trails across Racetrack Playa, a usually dry California lake bed.
      - The slick-mud hypothesis held that powerful winds slide stones over rain-soaked ground.
      - The raft hypothesis held that ice forms around stones in floodwater and partly lifts them, letting light winds move them.
      - In 2013, researchers observed the stones moving in a shallow pond.
      - In the observed mechanism, light winds drove thin, floating ice panels that pushed the stones without lifting them.
    stem: |-
      The student wants to emphasize a similarity between the raft hypothesis and the observed mechanism that sets both apart from the slick-mud hypothesis. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Whether stones are buoyed up, as one proposal had it, or shoved, as witnesses later reported, the process calls for freezing weather rather than mere rain and gales.'
        correct: true
      - text: 'The raft hypothesis is similar to the mechanism observed in 2013 in that both involve wind acting on a lake bed that, though usually dry, has become wet.'
        mistake: |-
          This is a true similarity between the right pair. But the slick-mud hypothesis also involves wind and a wet lake bed, so the likeness doesn’t set them apart.
      - text: 'Unlike the slick-mud hypothesis, the raft hypothesis involves ice, which it credits with lifting the stones, though no such lifting was observed in 2013.'
        mistake: |-
          Ice is the right feature, but here only the raft hypothesis is said to have it. The 2013 observations are brought in as a point of disagreement.
      - text: 'In both the slick-mud hypothesis and the observed mechanism, the stones slide without being lifted, which sets the two apart from the raft hypothesis.'
        mistake: |-
          The sentence groups two accounts against a third, just as the goal asks, but it picks the wrong two. The slick-mud hypothesis should be the one left out.
    rationale: |-
      All three accounts involve wind and water. What only the raft hypothesis and the observed mechanism share is ice, along with winds that are merely light.
      “Buoyed up” stands for the raft hypothesis, “shoved” for the 2013 observations, and “rain and gales” for the slick-mud hypothesis. The first two are united by freezing weather. With three items to compare, list each one’s features before reading the choices.

  - id: rhs-037
    difficulty: medium
    topic: habit formation cues
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Habits form when an action is repeated in response to a cue.
      - A cue can be a clock time (8:00 a.m.) or an event (finishing breakfast).
      - Psychologist Dana Peretz assigned each of 200 volunteers one type of cue for daily stretching.
      - Both groups stretched on about 80 percent of ordinary days.
      - On days with disrupted schedules, the event group’s rate held steady, but the clock group’s fell by half.
      - Clock cues were easier to program into phone reminders.
    stem: |-
      The student wants to emphasize an advantage of event cues that Peretz’s study revealed. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Event cues proved effective in Peretz’s study, prompting stretching on about 80 percent of ordinary days, just as clock cues did.'
        mistake: |-
          Eighty percent sounds impressive, but clock cues reached the same rate. A result on which the two types tied can’t be an advantage of either.
      - text: 'Compared with event cues, such as finishing breakfast, the clock cues in Peretz’s study were easier to program into phones.'
        mistake: |-
          Event cues are mentioned first, which makes them seem like the focus. The benefit described, easy phone reminders, actually belongs to clock cues.
      - text: 'In Peretz’s study, stretching that was tied to an activity rather than an hour was more likely to survive a break in routine.'
        correct: true
      - text: 'Peretz’s study revealed that when schedules were disrupted, the rate of stretching fell by half among volunteers who used clock cues.'
        mistake: |-
          This exposes a weakness of clock cues but is silent about event cues. For all a reader knows, the other group’s rate dropped just as far.
    rationale: |-
      Look for the one situation in which event cues beat clock cues. On ordinary days the groups tied, but on disrupted days only the event group kept up its stretching.
      Stretching “tied to an activity” means stretching with an event cue, and “a break in routine” is a disrupted schedule. To show an advantage, a sentence has to make clear that one option outperformed the other.

  - id: rhs-038
    difficulty: easy
    topic: Homeric epithets
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The *Iliad* and the *Odyssey* are ancient Greek epic poems attributed to Homer.
      - Both poems contain many Homeric epithets.
      - A Homeric epithet is a descriptive phrase repeatedly attached to a character or thing.
      - “Swift-footed” is an epithet for the warrior Achilles.
      - “Rosy-fingered” is an epithet for the dawn.
      - Scholar Milman Parry argued that epithets helped performers fit their lines to the poems’ rhythm.
    stem: |-
      The student wants to introduce Homeric epithets to an audience that does not know what they are. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Many Homeric epithets can be found in the *Iliad* and the *Odyssey*, two epic poems from ancient Greece.'
        mistake: |-
          The poems get an introduction, but the epithets don’t. Readers learn where to find them and still wouldn’t recognize one on the page.
      - text: 'According to the scholar Milman Parry, Homeric epithets helped performers fit their lines to a poem’s rhythm.'
        mistake: |-
          Parry’s theory about the purpose of epithets would interest someone who already knows the term. A newcomer first needs to be told what an epithet is.
      - text: 'Homeric epithets are descriptive phrases, like “swift-footed,” that Homer’s epics repeatedly attach to characters or things.'
        correct: true
      - text: 'Homeric epithets are used not just for characters, such as the warrior Achilles, but also for things, such as the dawn.'
        mistake: |-
          Achilles and the dawn are things that receive epithets. The sentence neither quotes an epithet nor defines the term, so it assumes knowledge that this audience lacks.
    rationale: |-
      People who have never heard of Homeric epithets need a definition before anything else. The sentence that calls them “descriptive phrases” repeatedly attached to characters or things provides one, and “swift-footed” shows what they look like.
      For an unfamiliar audience, imagine a reader asking, “But what is that?” The right choice is the one that has already answered.

  - id: rhs-039
    difficulty: hard
    topic: optical atomic clocks
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Clocks tick slightly faster at higher elevations, an effect called gravitational time dilation.
      - Optical atomic clocks can detect this effect but are easily destabilized outside laboratories.
      - Physicist Emi Arai designed a portable optical clock with vibration-damping supports.
      - She ran a trial to determine whether it would remain stable after road transport.
      - In the trial, she compared it with a stationary clock before and after a drive.
      - Her long-term aim is to use time dilation to survey elevations at remote sites.
    stem: |-
      The student wants to present the immediate aim of Arai’s trial in relation to the broader aim of her work. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'With the broader aim of surveying elevations at remote sites, Arai designed a portable optical clock whose supports are meant to damp vibrations.'
        mistake: |-
          The long-term aim is right, and the supports have a purpose too. But that purpose belongs to the clock’s design; the trial and its aim never appear.
      - text: 'Aiming to determine whether her clock would remain stable after road transport, Arai ran a trial in which she compared it with a stationary clock.'
        mistake: |-
          This links the trial’s aim to the trial’s method. It omits the larger ambition, surveying elevations, that gives Arai a reason to care about transport.
      - text: 'Arai wanted to know whether her instrument could tolerate a journey, as it must if it is ever to gauge the heights of far-off places.'
        correct: true
      - text: 'Arai, whose work ultimately aims to survey elevations by means of time dilation, compared her portable clock with a stationary one in a trial.'
        mistake: |-
          Both the trial and the broader aim are mentioned, but comparing clocks is what she did. The question she meant to settle, stability after transport, is absent.
    rationale: |-
      The notes hold two aims. The trial was meant to show whether the clock stays stable after transport, and the larger project is to measure elevations at remote sites.
      “Tolerate a journey” restates the first, “gauge the heights of far-off places” restates the second, and “as it must” shows how one serves the other. Don’t let the word “aim” in a choice stand in for the aim itself.

  - id: rhs-040
    difficulty: easy
    topic: cocktail party effect
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The cocktail party effect is the ability to follow one voice among many.
      - Psychologist Andrei Rusu tested this ability in two experiments.
      - In both, listeners tried to repeat one speaker’s words while a second speaker talked.
      - In the first experiment, the two voices came from the same direction.
      - In the second experiment, the two voices came from opposite directions.
      - Each experiment involved forty adult listeners.
    stem: |-
      The student wants to emphasize a difference between the two experiments. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The voices came from the same direction in the first experiment but from opposite directions in the second.'
        correct: true
      - text: 'In each of the two experiments, forty adults tried to repeat one speaker’s words while another speaker talked.'
        mistake: |-
          The number of listeners and their task were the same both times, so this sentence brings out what the experiments had in common.
      - text: 'In the second experiment, listeners heard two different voices that came from opposite directions.'
        mistake: |-
          “Different” and “opposite” suggest a contrast, but they describe the voices within one experiment. The first experiment isn’t there to be compared.
      - text: 'Rusu ran two experiments on the cocktail party effect, which is the ability to follow one voice among many.'
        mistake: |-
          This tells you the subject of the experiments and how many there were. It treats them as a pair and never distinguishes one from the other.
    rationale: |-
      The experiments had the same task and the same number of listeners. Just one thing changed: where the voices came from.
      The sentence that sets “the same direction” against “opposite directions” puts that change front and center. A statement of difference needs both sides, so make sure that your choice says something about each of the things being compared.

  - id: rhs-041
    difficulty: medium
    topic: Ryukyu Kingdom trade
    passage: |-
      While researching a topic, a student has taken the following notes:
      - The Ryukyu Kingdom was a maritime state centered on the island of Okinawa.
      - Okinawan rulers began sending official trade missions to China in 1372.
      - These missions continued until the 1870s.
      - By the 1420s, official ships were also sailing to Siam (now Thailand).
      - The last official voyage to Siam took place in 1570.
      - Ryukyuan ships carried Chinese porcelain to Siam and returned with pepper and dyewood.
    stem: |-
      The student wants to compare the durations of the two trading relationships. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Official Ryukyuan missions to China endured for a remarkable five centuries, during which ships also sailed to Siam.'
        mistake: |-
          Both partners are named, but only the China trade gets a length. The voyages to Siam could have lasted ten years or four hundred.
      - text: 'Okinawan rulers began trading with China in 1372, about half a century before their ships are known to have been sailing to Siam.'
        mistake: |-
          “Half a century” is the gap between the two starting points. Knowing which relationship began first doesn’t reveal how long either one went on.
      - text: 'For roughly 150 years, Ryukyu traded with both China and Siam, exchanging one’s porcelain for the other’s pepper.'
        mistake: |-
          This span is the period when the two relationships overlapped. It merges them into one figure instead of setting one’s length against the other’s.
      - text: 'Ryukyu’s official voyages to Siam spanned about a century and a half, less than a third as long as those to China.'
        correct: true
    rationale: |-
      Work out each span from the dates. Missions to China ran from 1372 to the 1870s, about 500 years. Voyages to Siam ran from around the 1420s to 1570, about 150 years.
      Saying that one lasted “less than a third as long” as the other compares those lengths directly. A correct choice may do arithmetic with the notes instead of repeating their numbers.

  - id: rhs-042
    difficulty: hard
    topic: Do Ho Suh’s fabric rooms
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Artist Do Ho Suh makes full-scale fabric replicas of his former residences.
      - The replicas can be folded and transported between exhibitions.
      - *Seoul Home/L.A. Home* (1999) reproduces in silk the traditional Korean house of his youth.
      - Its title has been extended with the names of later host cities, including New York and Baltimore.
      - *The Perfect Home II* (2003) reproduces his New York apartment in nylon, including its light switches.
      - It has been exhibited in Brooklyn, among other places.
    stem: |-
      The student wants to give an example of a work by Suh that serves as a record of both the artist’s history and its own. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: '*The Perfect Home II*, which records Suh’s former apartment down to its light switches, has a history of its own, having been exhibited in Brooklyn and elsewhere.'
        mistake: |-
          This work records part of Suh’s life and has traveled. But having a history differs from recording it: nothing in the piece is said to register where it has been.
      - text: 'A silk piece from 1999 takes its shape from the Korean house where Suh grew up and its lengthening name from the succession of places where it has been shown.'
        correct: true
      - text: '*Seoul Home/L.A. Home*, for example, is a record of its own exhibition history, its title having been extended to include New York and Baltimore.'
        mistake: |-
          The right work is chosen, and its growing title is explained. Readers are never told that it copies Suh’s boyhood house, so the artist’s history is missing.
      - text: 'Suh’s works are records of his own history, replicating at full scale his former residences, and they can be folded up to travel from one exhibition to the next.'
        mistake: |-
          This describes Suh’s replicas as a group instead of offering one as an example. Being easy to transport also doesn’t make a work a record of its travels.
    rationale: |-
      The example must be a single work that preserves two pasts, Suh’s and the work’s own.
      The silk piece does both. Its shape preserves the house of his youth, and its name keeps a running list of the cities that have hosted it. The sentence singles out that work without giving its title, a reminder that an example is specific because it points to one case.

  - id: rhs-043
    difficulty: easy
    topic: triboluminescence explained
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Triboluminescence is light given off when certain materials are crushed, scratched, or pulled apart.
      - The term comes from a Greek word for “rub” and a Latin word for “light.”
      - Sugar crystals are triboluminescent.
      - Crushing the crystals separates positive and negative electric charges.
      - The charges then jump back together through the air.
      - This causes nitrogen in the air to glow blue.
    stem: |-
      The student wants to explain how triboluminescence occurs in sugar to an audience already familiar with the term. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Sugar crystals display triboluminescence, which is light given off when certain materials are crushed, scratched, or pulled apart.'
        mistake: |-
          Most of this sentence defines a term that the audience already knows, and it never gets to the electric charges that make sugar glow.
      - text: 'Sugar’s triboluminescence arises when crushing separates charges, which reunite and make nitrogen glow.'
        correct: true
      - text: 'The term for sugar’s glow, triboluminescence, comes from a Greek word for “rub” and a Latin word for “light.”'
        mistake: |-
          This explains how the word was formed. The student wants to explain how the light is formed, which is a matter of physics.
      - text: 'Sugar is one of the materials that are triboluminescent, and the glow that can be seen around its crystals is blue.'
        mistake: |-
          Skipping the definition is right for this audience, but the sentence only reports that sugar glows and in what color. It gives no cause.
    rationale: |-
      These readers know what triboluminescence means, so the sentence can skip the definition and go straight to the process.
      The last three notes lay that process out: crushing separates charges, the charges jump back together, and nitrogen glows. When an audience is described as familiar with something, favor the choice that spends its words on what they don’t yet know.

  - id: rhs-044
    difficulty: hard
    topic: gallium melting
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Gallium melts at about 30°C but can remain liquid below that temperature, a state called supercooling.
      - Chemistry instructor Piotr Kaczmarek tested whether physical disturbance is enough to make supercooled gallium solidify.
      - He melted thirty samples and cooled them to 24°C.
      - Ten undisturbed samples remained supercooled.
      - Ten samples disturbed with a clean plastic rod remained supercooled.
      - Ten samples disturbed with an identical rod bearing a seed crystal (a grain of solid gallium) solidified.
    stem: |-
      The student wants to present a finding that both answers Kaczmarek’s research question and identifies what triggered solidification. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Kaczmarek found that supercooled gallium solidified when disturbed with a rod bearing a seed crystal but remained liquid when left undisturbed.'
        mistake: |-
          These two groups differ in both disturbance and seeding. Without the clean-rod result, a reader could conclude that disturbance alone did the job, so his question goes unanswered.
      - text: 'Physical disturbance was not enough to trigger solidification, Kaczmarek found: samples disturbed with a clean rod remained supercooled, as did undisturbed ones.'
        mistake: |-
          This answers the research question with a clear no. It covers only the samples that stayed liquid, however, and never identifies what made the others solidify.
      - text: 'To learn whether disturbance is enough to trigger solidification, Kaczmarek compared the effect of a clean rod with that of a rod bearing a seed crystal.'
        mistake: |-
          The question and the crucial comparison are both named, but no outcome is. This is the study’s design, and the student wants a finding.
      - text: 'In Kaczmarek’s trials, prodding the cooled liquid failed to harden it unless the tool carried a speck of the metal in solid form.'
        correct: true
    rationale: |-
      Kaczmarek asked whether disturbance is enough. The clean rod shows that it wasn’t, and the seeded rod shows what did work.
      “Prodding…failed to harden it” gives the answer, and “unless the tool carried a speck of the metal” names the trigger. When notes describe several groups, the telling comparison is between the two that differ in just one respect.

  - id: rhs-045
    difficulty: medium
    topic: detective fiction fair play
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In “fair play” detective novels, every necessary clue appears before the solution.
      - The convention is meant to give readers a chance to solve the crime.
      - Even so, readers rarely identify the culprit.
      - Literary scholar Judith Talbot wondered how authors keep readers from noticing clues.
      - She recorded the location and context of each clue in fifty novels.
      - Most clues appeared in lists or just before dramatic interruptions.
      - She next hopes to study film adaptations.
    stem: |-
      The student wants to present the aim of Talbot’s study of the novels. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The novels in Talbot’s study present every necessary clue, with the aim of giving readers a chance to solve the crime.'
        mistake: |-
          The words “with the aim of” are inviting, but this is the novelists’ purpose in playing fair. Talbot had a different purpose in studying them.
      - text: 'Having studied the clues in fifty fair play novels, Talbot hopes to turn her attention to film adaptations.'
        mistake: |-
          “Hopes to” does introduce a goal, but it is the goal of a future project. The reason for the study of the novels goes unstated.
      - text: 'Talbot’s study shows that authors tend to tuck clues into lists or place them just before dramatic interruptions.'
        mistake: |-
          This is the answer that Talbot reached. Presenting her aim means stating the question she began with, before she knew where the clues would be.
      - text: 'Behind Talbot’s survey of fifty novels was a desire to understand how writers manage to hide information in plain sight.'
        correct: true
    rationale: |-
      The notes contain three purposes: why novelists play fair, why Talbot studied the novels, and what she wants to do next. The goal asks for the second.
      She wondered how authors keep readers from noticing clues that are right there on the page, which is what hiding “information in plain sight” means. Whenever you spot an aim, check whose it is and which project it belongs to.

  - id: rhs-046
    difficulty: hard
    topic: limpet teeth
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Limpets are sea snails whose teeth are reinforced with mineral nanofibers.
      - A 2015 study measured the tooth material’s tensile strength (resistance to breaking when stretched).
      - Samples were prepared by focused ion beam milling, which cuts with a stream of charged atoms.
      - Each microscopic sample was milled to be narrowest at its center.
      - Samples were tested by uniaxial loading (pulling along one direction) until fracture.
      - Their tensile strength rivaled or exceeded that of spider silk.
    stem: |-
      The student wants to explain how the study’s samples were prepared and tested to an audience unfamiliar with the techniques of materials science. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Samples from the teeth of limpets, a kind of sea snail, were prepared by focused ion beam milling and tested by uniaxial loading until fracture.'
        mistake: |-
          Both stages are covered, and a definition makes the sentence seem beginner-friendly. But it defines the animal and leaves the two techniques in unexplained jargon.
      - text: 'Samples were prepared for testing by focused ion beam milling, a technique in which a stream of charged atoms cuts material into shape.'
        mistake: |-
          A newcomer could follow this account of the preparation. The words “for testing” only mention the second stage, though, without saying how the testing was done.
      - text: 'Once microscopic samples had been prepared, their tensile strength, or resistance to breaking, was tested by pulling each one along a single direction.'
        mistake: |-
          The test is explained in accessible terms, but the first stage is waved past. Saying that samples “had been prepared” doesn’t tell anyone how.
      - text: 'The research team carved tiny, narrow-waisted slivers of limpet tooth with a jet of charged atoms and then stretched each one until it snapped.'
        correct: true
    rationale: |-
      Count the requirements: how the samples were made, how they were tested, and wording that a nonspecialist can follow.
      Carving slivers “with a jet of charged atoms” is ion beam milling in everyday language, and stretching each “until it snapped” is uniaxial loading to fracture. A choice can contain the words “prepared” and “tested” and still explain only one of the two.

  - id: rhs-047
    difficulty: easy
    topic: pedestrianized shopping streets
    passage: |-
      While researching a topic, a student has taken the following notes:
      - A pedestrianized street is one that has been closed to most motor vehicles.
      - Geographer Lucia Donati studied a shopping street that was pedestrianized in 2018.
      - The street is six blocks long and has about ninety shops.
      - After the change, the shops’ sales rose by 15 percent.
      - After the change, deliveries to the shops took longer.
      - Donati collected her data over three years.
    stem: |-
      The student wants to emphasize a benefit that the change brought to the street’s shops. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Once the street was closed to most motor vehicles, its shops saw their sales climb by 15 percent.'
        correct: true
      - text: 'After the street was pedestrianized in 2018, deliveries to its shops took longer than before.'
        mistake: |-
          Slower deliveries did follow the change, but they make running a shop harder. That is a drawback, and the student is looking for a benefit.
      - text: 'Six blocks long, the pedestrianized street that Donati studied is home to about ninety shops.'
        mistake: |-
          Ninety shops may sound like a sign of success, but the number just describes the street. Nothing here shows that anything improved for those businesses.
      - text: 'Donati spent three years collecting data on a shopping street that had been closed to most vehicles.'
        mistake: |-
          This tells how long the research took. It doesn’t pass along anything that Donati learned about the shops, whether good or bad.
    rationale: |-
      A benefit is a good result. The notes list two results of closing the street to vehicles: sales went up, and deliveries slowed down. Only the rise in sales is good for the shops.
      If the notes give both sides of a change, mark each effect as a plus or a minus first. Then choose the sentence that features the side you were asked for.

  - id: rhs-048
    difficulty: medium
    topic: Delano grape strike
    passage: |-
      While researching a topic, a student has taken the following notes:
      - In 1965, Filipino American farmworkers went on strike against grape growers near Delano, California.
      - A largely Mexican American farmworkers’ union soon joined them.
      - The strikers picketed vineyards, marched to Sacramento, and called for a boycott.
      - Dockworkers refused to load the growers’ grapes onto ships.
      - Millions of shoppers stopped buying grapes.
      - Students and clergy helped publicize the boycott.
      - In 1970, major growers signed union contracts.
    stem: |-
      The student wants to make and support a generalization about the role of people outside agriculture in the strike. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The strike depended on cooperation among different groups, as when a largely Mexican American union joined the Filipino Americans who began it.'
        mistake: |-
          There is a generalization and an example, but both groups in the example were farmworkers. The student’s subject is people who didn’t work in agriculture.
      - text: 'People outside agriculture played a variety of roles in the strike, which began in 1965 and led to union contracts five years later.'
        mistake: |-
          The opening claim fits the goal perfectly. What follows is a timeline, however, and dates do nothing to show what those people contributed.
      - text: 'Allies far from the vineyards added to the pressure on growers: dockworkers would not handle their grapes, and shoppers would not buy them.'
        correct: true
      - text: 'During the strike, dockworkers refused to load the growers’ grapes onto ships, and students helped to publicize the boycott.'
        mistake: |-
          These are two good examples of outsiders helping, but the sentence simply lists them. It draws no overall conclusion about the part that such people played.
    rationale: |-
      Sort the groups in the notes. Farmworkers were inside agriculture; dockworkers, shoppers, students, and clergy were outside it.
      “Allies far from the vineyards added to the pressure” is a general claim about the outsiders, and the dockworkers and shoppers after the colon are its support. A claim without examples, or examples without a claim, would do only half the job.

  - id: rhs-049
    difficulty: hard
    topic: Bantu expansion
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Bantu languages spread from the Nigeria-Cameroon borderlands across much of Africa.
      - The early-split model holds that the eastern branch diverged north of the Congo rainforest and skirted it.
      - It predicts that eastern languages will prove about equally related to all western ones.
      - The late-split model holds that the eastern branch diverged after speakers had crossed the rainforest southward.
      - It predicts that eastern languages will prove more closely related to southwestern languages than to northwestern ones.
      - Linguists measure relatedness by comparing vocabulary.
    stem: |-
      The student wants to emphasize a difference between the models in a way that shows how linguists could decide between them. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'The models differ over where the eastern branch diverged: north of the rainforest in the early-split model but south of it in the late-split model.'
        mistake: |-
          This is a clear difference, but it concerns ancient movements that no linguist can watch. It points to nothing in the languages themselves that could settle the matter.
      - text: 'Word lists from the east should resemble those from the southwest more than those from the northwest if the branch broke away late, but not if it did so early.'
        correct: true
      - text: 'Linguists could decide between the two differing models by comparing vocabulary, since each model makes a prediction about how eastern and western languages are related.'
        mistake: |-
          The sentence promises a test and names the tool, yet it never says how the predictions differ. Readers couldn’t tell which result would favor which model.
      - text: 'The late-split model predicts different degrees of relatedness, with eastern languages proving closer in vocabulary to southwestern languages than to northwestern ones.'
        mistake: |-
          The difference described is between groups of languages within one model. Unless you also hear what the rival model expects, this result can’t separate the two.
    rationale: |-
      Linguists can decide between the models only where the two expect different evidence. So the sentence needs a result that can be checked, plus what each model says about it.
      Comparing “word lists” is the check. A special likeness between east and southwest should appear if the split was late “but not” if it was early. Separate what a theory claims happened from what it predicts you’ll find.

  - id: rhs-050
    difficulty: medium
    topic: lake-effect snow
    passage: |-
      While researching a topic, a student has taken the following notes:
      - Lake-effect snow forms when cold air gathers heat and moisture from a warmer lake.
      - The air rises, forms clouds, and drops snow downwind.
      - The distance that the air travels over water is called the fetch.
      - A longer fetch generally produces heavier snow.
      - New York’s Tug Hill region lies just east of Lake Ontario, where west winds have a long fetch.
      - Parts of Tug Hill average more than 200 inches of snow a year.
    stem: |-
      The student wants to account for Tug Hill’s snowfall to an audience unfamiliar with lake-effect snow. Which choice most effectively uses relevant information from the notes to accomplish this goal?
    choices:
      - text: 'Tug Hill, a region of New York just east of Lake Ontario, owes its heavy lake-effect snow to the long fetch of west winds.'
        mistake: |-
          This gives a cause and helpfully locates the region. But it relies on “lake-effect snow” and “fetch,” two terms that these readers wouldn’t understand.
      - text: 'Cold winds soak up moisture on their long trip across Lake Ontario’s warmer water, then shed it over Tug Hill as snow.'
        correct: true
      - text: 'Lake-effect snow is snow that falls downwind of a lake after cold air has gathered heat and moisture from the water.'
        mistake: |-
          Beginners would find this definition clear, but it never mentions Tug Hill. The student’s task is to explain the snow in that particular place.
      - text: 'Thanks to a phenomenon known as lake-effect snow, parts of Tug Hill receive more than 200 inches of snow in an average year.'
        mistake: |-
          “A phenomenon known as” sounds like the start of an explanation, yet it only supplies a name. Newcomers still wouldn’t know how a lake can produce snow.
    rationale: |-
      The sentence has to say why Tug Hill gets so much snow, and it can’t assume that readers know any weather terms.
      Cold winds picking up moisture from a warmer lake and dropping it as snow is the lake effect itself, and the “long trip” conveys the fetch. For beginners, describing a process does more good than naming it.
